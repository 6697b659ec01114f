/** Exports the iOS and Android bundles, and fails if one holds a module from dev/ or test/. */

const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/app/App.js')) {
    throw new Error(`the ${platform} source map does not list paths from the project root`);
  }
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|test|app\/.*__tests__)\//.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformOptions],
  { stdio: 'inherit' },
);
PLATFORMS.forEach(checkBundle);
