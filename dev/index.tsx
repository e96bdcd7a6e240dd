// The preview's entry point. `/app` is one device; `/` frames it beside the control panel.
import { createRoot } from 'react-dom/client';
import { Workbench } from './panel/Workbench';
import { startDevice } from './preview/startDevice';

const rootElement = document.getElementById('root')!;

if (location.pathname === '/app') {
  startDevice(rootElement);
} else {
  createRoot(rootElement).render(<Workbench />);
}
