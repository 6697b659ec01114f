/** Exports the iOS and Android release bundles, and checks their modules and size. */

const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_500_000;
const TAMAGUI_DIRECTORY_PATTERN = /^.*\/node_modules\/(tamagui|@tamagui\/[^/]+)\/dist\/[^/]+\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertNoDevelopmentCode(platform, sources) {
  if (!sources.includes('/app/App.js')) {
    throw new Error(`the ${platform} source map does not list paths from the project root`);
  }
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|test|app\/.*__tests__)\//.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
}

/** A second installation or module format of a package has its own, empty React contexts. */
function assertSingleTamaguiCopy(platform, sources) {
  const directoriesByPackage = new Map();
  const matches = sources.map((source) => source.match(TAMAGUI_DIRECTORY_PATTERN)).filter(Boolean);
  for (const [directory, packageName] of matches) {
    const firstDirectory = directoriesByPackage.get(packageName) ?? directory;
    if (firstDirectory !== directory) {
      throw new Error(`the ${platform} bundle contains both ${firstDirectory} and ${directory}`);
    }
    directoriesByPackage.set(packageName, directory);
  }
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(`sizeBytes ${sizeBytes} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`);
  }
  const { sources } = readJson(`${bundle}.map`);
  assertNoDevelopmentCode(platform, sources);
  assertSingleTamaguiCopy(platform, sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformOptions],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env } },
);
PLATFORMS.forEach(checkBundle);
