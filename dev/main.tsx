/** Browser preview entry point: the phone app with browser stand-ins for its native adapters. */
import './previewStyles';

import { createRoot } from 'react-dom/client';

import { browserServices } from './browserServices';
import { App } from '../src/app/App';

// React Native provides this global, and Safari does not.
window.requestIdleCallback ??= callback => window.setTimeout(callback);

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} />,
);
