// The browser preview's entry point.
import {createBrowserAdapters} from '../adapters/createBrowserAdapters';
import {rootTag, runPreview} from './runPreview';

runPreview(createBrowserAdapters(), rootTag.dataset.apiUrl);
