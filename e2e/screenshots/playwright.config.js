const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  timeout: 300_000,
  metadata: {hasDemoData: true},
  projects: [
    {name: 'en', use: {locale: 'en-US'}},
    {name: 'es', use: {locale: 'es-MX'}},
  ],
});
