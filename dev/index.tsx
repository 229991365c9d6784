// The browser preview's entry point: passes stand-in services to the same App as the phone.
import './reportReactNativeVersion';
import { createPortal } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { applyDataParameter } from './dataParameter';
import { ControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './services';

const DESKTOP_MIN_WIDTH = 760;
const FRAME_INSETS = { top: 32, right: 0, bottom: 20, left: 0 };
const WINDOW_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const isInFrame = window.parent !== window;

/** The iframe gives the app the dimensions of a phone, and confines its modals. */
function renderDesktop(root: Root) {
  root.render(
    <main className="desktop">
      <iframe title="Kotsulog" src={`/index.html${location.search}`} />
      <aside id="control-panel" />
    </main>,
  );
}

async function renderApp(root: Root) {
  const services = createPreviewServices();
  // Browser tests control the stand-ins through this global.
  Object.assign(window, { previewServices: services });
  await applyDataParameter(services.storage);
  const panelElement = window.parent.document.getElementById('control-panel');

  root.render(
    <SafeAreaInsetsContext value={isInFrame ? FRAME_INSETS : WINDOW_INSETS}>
      <App services={services} />
      {panelElement && createPortal(<ControlPanel services={services} />, panelElement)}
    </SafeAreaInsetsContext>,
  );
}

const reactRoot = createRoot(document.getElementById('root') as HTMLElement);
if (!isInFrame && window.innerWidth >= DESKTOP_MIN_WIDTH) {
  renderDesktop(reactRoot);
} else {
  renderApp(reactRoot);
}

if (__DEV__ && !isInFrame) {
  new EventSource('/esbuild').addEventListener('change', () => location.reload());
}
