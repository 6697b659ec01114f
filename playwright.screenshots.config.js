const e2eConfig = require('./playwright.config');

module.exports = {
  ...e2eConfig,
  testDir: 'screenshots',
  outputDir: 'build/screenshot-results',
  timeout: 600_000,
};
