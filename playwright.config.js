const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/find-chromium');

const port = Number(process.env.E2E_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Hinting rounds each letter to a whole point, which a phone's dense screen does not.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--font-render-hinting=none'] },
  },
  webServer: { command: `npx sirv dist/e2e --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
