const {once} = require('events');
const http = require('http');
const Metro = require('metro');
const {
  PAGE_PATH,
  createPageMiddleware,
} = require('../../dev/preview/createPageMiddleware');
const metroConfig = require('../../dev/preview/metro.config');
const {HOST} = require('../../dev/settings');

/** Returns the preview's production bundle. */
async function buildPreviewBundle(entry = 'dev/preview/index.js') {
  const {code} = await Metro.runBuild(
    {...metroConfig, reporter: {update() {}}},
    {entry, platform: 'web', dev: false, minify: false},
  );
  return code;
}

async function startPreview(bundle, apiUrl) {
  const servePage = createPageMiddleware({bundleUrl: '/bundle.js', apiUrl});
  const server = http.createServer((request, response) =>
    servePage(request, response, () => {
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      response.end(bundle);
    }),
  );
  await once(server.listen(0, HOST), 'listening');
  return {
    previewUrl: `http://${HOST}:${server.address().port}${PAGE_PATH}`,
    stopPreview: () => server.close().closeAllConnections(),
  };
}

module.exports = {buildPreviewBundle, startPreview};
