// The browser preview's entry point.
import {createBrowserAdapters} from '../adapters/createBrowserAdapters';
import {rootTag, runPreview} from './runPreview';
import {withOpenCameraPrompt} from './withOpenCameraPrompt';

const adapters = createBrowserAdapters();
const isCameraPromptOpen =
  new URLSearchParams(location.search).get('camera') === 'prompt';

runPreview(
  isCameraPromptOpen ? withOpenCameraPrompt(adapters) : adapters,
  rootTag.dataset.apiUrl,
);
