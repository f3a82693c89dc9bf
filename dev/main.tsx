/** Browser preview entry point: the phone app with browser stand-ins for its native adapters. */
import './previewStyles';

import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { browserServices } from './browserServices';

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} />,
);
