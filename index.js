import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createNativeAdapters} from './src/native/createNativeAdapters';

// scripts/inlineApiUrl.js validates this value and inlines it at build time.
const API_URL = process.env.API_URL;
const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} apiUrl={API_URL} />;
}

AppRegistry.registerComponent(name, () => NativeApp);
