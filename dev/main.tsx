/** Browser preview entry point: the phone app with browser stand-ins for its native adapters. */
import './previewStyles';

import { createRoot } from 'react-dom/client';

import { browserServices } from './browserServices';
import { App } from '../src/app/App';

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} />,
);
