const {startBackend} = require('./startBackend');
const {buildPreviewBundle, startPreview} = require('./startPreview');

module.exports = async function setUpServices(config) {
  const bundle = await buildPreviewBundle();
  const backend = await startBackend();
  const {previewUrl, stopPreview} = await startPreview(bundle, backend.apiUrl);
  if (config.metadata.hasDemoData) {
    await backend.runPythonModule('dev.server.demo');
  }
  Object.assign(process.env, {
    E2E_API_URL: backend.apiUrl,
    E2E_PREVIEW_URL: previewUrl,
    E2E_DATA_DIRECTORY: backend.dataDirectory,
  });
  return async function stopServices() {
    stopPreview();
    await backend.stopBackend();
  };
};
