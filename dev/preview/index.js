// The browser preview's entry point.
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserAdapters} from '../adapters/createBrowserAdapters';

const rootTag = document.getElementById('root');

AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', {
  rootTag,
  initialProps: {
    adapters: createBrowserAdapters(),
    apiUrl: rootTag.dataset.apiUrl,
  },
});
