// Serves the browser preview from Metro.
// Usage: node dev/preview/serve.js <entry file> [API URL]
const Metro = require('metro');
const {assertPortsAreFree, exitWithError} = require('../startupChecks');
const {HOST, ROOT_DIRECTORY} = require('../settings');
const {createPageMiddleware} = require('./createPageMiddleware');
const metroConfig = require('./metro.config');
const {PREVIEW_PORT, PREVIEW_URL} = require('./address');

async function servePreview(entryPath, apiUrl = '') {
  await assertPortsAreFree([PREVIEW_PORT]);
  const bundleUrl = `/${entryPath.replace(/\.js$/, '.bundle')}?platform=web`;
  const servePage = createPageMiddleware({bundleUrl, apiUrl});
  const enhanceMiddleware = serveBundle => (request, response, next) =>
    servePage(request, response, () => serveBundle(request, response, next));
  await Metro.runServer(
    {
      ...metroConfig,
      watchFolders: [ROOT_DIRECTORY],
      server: {...metroConfig.server, port: PREVIEW_PORT, enhanceMiddleware},
      reporter: {update: ({error}) => error && console.error(error.message)},
    },
    {host: HOST},
  );
  console.log('Bundling the preview. The first run takes about a minute.');
  const response = await fetch(new URL(bundleUrl, PREVIEW_URL));
  await response.arrayBuffer();
  if (response.ok) {
    console.log(`Ready at ${PREVIEW_URL}. Reload the page after an edit.`);
  }
}

servePreview(...process.argv.slice(2)).catch(exitWithError);
