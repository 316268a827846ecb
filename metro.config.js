const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The file watcher crashes when a directory that it crawls is deleted.
    blockList: new RegExp(
      `^${escapedRoot}[/\\\\](${IGNORED_DIRECTORIES.join('|')})([/\\\\]|$)`,
    ),
  },
});
