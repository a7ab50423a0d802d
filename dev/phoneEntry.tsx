import './setReactNativeVersion';
import App from '../App';
import { createRuntime } from '../src/runtime/createRuntime';
import { PhoneStatusBar } from './PhoneStatusBar';
import { createPreviewControls } from './previewControls';
import { renderRoot } from './renderRoot';
import { createPreviewServices } from './standIns/createPreviewServices';

const services = createPreviewServices();
window.preview = createPreviewControls(services);

renderRoot(
  <>
    <App runtime={createRuntime(services)} />
    <PhoneStatusBar preview={window.preview} />
  </>,
);
