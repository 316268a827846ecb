import {AppRegistry} from 'react-native';
import {App} from '../../src/App';

export const rootTag = document.getElementById('root');

export function runPreview(adapters, apiUrl) {
  AppRegistry.registerComponent('Preview', () => App);
  AppRegistry.runApplication('Preview', {
    rootTag,
    initialProps: {adapters, apiUrl},
  });
}
