const os = require('os');
const {defineConfig} = require('@playwright/test');
const which = require('which');

// The workers share one API process.
const MAX_WORKER_COUNT = 4;
// The full browser spends over a second of CPU time on each test's window.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(name => which.sync(name, {nothrow: true})).find(
    Boolean,
  );

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: Math.min(os.availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 1180, height: 820},
    locale: 'en-US',
    // Differs from the test organizations' zone, so that a use of the device's zone shows.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath, args: ['--disable-gpu', '--disable-quic']},
  },
});
