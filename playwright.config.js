const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/chromium');

const PORT = process.env.E2E_PORT ?? '4819';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${PORT} --strictPort`,
    url: baseURL,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    // Far from India, so that a slip into local time shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
