const fs = require('fs');
const path = require('path');
const {ROOT_DIRECTORY} = require('../settings');

const PAGE_PATH = '/preview';
const FONT_PATHS = [
  'src/assets/fonts/Poppins-Regular.ttf',
  'src/assets/fonts/Poppins-Medium.ttf',
  'src/assets/fonts/Poppins-SemiBold.ttf',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

function renderPage({bundleUrl, apiUrl}) {
  const fontFaces = FONT_PATHS.map(
    fontPath =>
      `@font-face {font-family: '${path.parse(fontPath).name}'; src: url('/${fontPath}');}`,
  );
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Workforce Timecard</title>
<style>
  ${fontFaces.join('\n  ')}
  html, body, #root {height: 100%; margin: 0; overflow: hidden;}
  #root {display: flex;}
  input, textarea {outline: none;}
</style>
<div id="root" data-api-url="${apiUrl}"></div>
<script src="${bundleUrl}"></script>`;
}

/** Returns a Connect middleware that serves the preview's page and fonts. */
function createPageMiddleware(pageOptions) {
  return function servePage(request, response, next) {
    const {pathname} = new URL(request.url, 'http://localhost');
    if (pathname === PAGE_PATH) {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage(pageOptions));
    } else if (FONT_PATHS.includes(pathname.slice(1))) {
      fs.createReadStream(path.join(ROOT_DIRECTORY, pathname)).pipe(response);
    } else {
      next();
    }
  };
}

module.exports = {PAGE_PATH, createPageMiddleware};
