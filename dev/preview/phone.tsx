import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import type { StandIns } from '../standIns/createStandIns';
import { createFontScaleSetter } from './fontScale';
import { getNativeProp } from './nativeProps';
import { createPreviewServices } from './previewServices';
import { SCENARIOS } from './scenarios';

declare global {
  /** Defined by the script that starts the servers. */
  const HOST_SERVER_URL: string;
  interface Window {
    /** For the page around the frame, and for browser tests. */
    standIns: StandIns;
    setFontScale(fontScale: number): void;
    getNativeProp: typeof getNativeProp;
  }
}

const query = new URLSearchParams(location.search);
const services = createPreviewServices(HOST_SERVER_URL, query.has('instant'));
for (const [name, scenario] of Object.entries(SCENARIOS)) {
  if (query.has(name)) {
    await scenario.apply(services);
  }
}
window.standIns = services;
window.setFontScale = createFontScaleSetter();
window.getNativeProp = getNativeProp;

// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
