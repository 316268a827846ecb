// Bundles the app for the browser preview, with react-native-web.
const {mergeConfig} = require('@react-native/metro-config');
const baseConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
});
