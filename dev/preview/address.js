const {HOST} = require('../settings');
const {PAGE_PATH} = require('./createPageMiddleware');

const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}${PAGE_PATH}`;

module.exports = {PREVIEW_PORT, PREVIEW_URL};
