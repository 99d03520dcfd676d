// Browser tests: the built dev entry in Chromium, against the emulators.

const { defineConfig } = require('@playwright/test');
const { APP_PORT, APP_URL } = require('./dev/addresses');
const { launchOptions, phoneOptions } = require('./dev/browser/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: `.local/results-${APP_PORT}`,
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: { command: 'node dev/scripts/serveWeb.js', url: APP_URL },
});
