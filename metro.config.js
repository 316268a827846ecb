const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_PATTERNS = [
  'build',
  'screenshots',
  // The fake backend imports the OpenAPI document.
  'server[/\\\\](?!openapi\\.json$).+',
  'test-results',
];

const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached module is valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {
    // The file watcher crashes when a directory that it crawls is deleted.
    blockList: new RegExp(
      `^${escapedRoot}[/\\\\](${IGNORED_PATTERNS.join('|')})([/\\\\]|$)`,
    ),
  },
});
