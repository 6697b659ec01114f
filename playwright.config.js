const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, PREVIEW_PORT } = require('./e2e/support/addresses');
const { getDatabaseUrl } = require('./scripts/database-url');
const { findChromium } = require('./scripts/find-chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command:
        'cargo run --quiet --manifest-path server/Cargo.toml --example dev -- --reset-database',
      env: {
        DATABASE_URL: getDatabaseUrl('stayward_e2e'),
        BIND_ADDRESS: `127.0.0.1:${API_PORT}`,
        RUST_LOG: 'error',
      },
      url: `${API_URL}/health`,
      timeout: 900_000,
    },
    {
      command: `expo export --platform web --no-minify --output-dir build dev && sirv dev/build --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: 900_000,
    },
  ],
});
