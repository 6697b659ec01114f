const { execSync } = require('node:child_process');

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

module.exports = { findChromium };
