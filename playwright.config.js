const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/server/findChromium');

const port = process.env.E2E_PORT ?? '8089';
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  [process.env.LARGE_TESTS ? 'grep' : 'grepInvert']: /@large|\.large\.spec/,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  webServer: {
    command: `npm run preview -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    timeout: 600000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
