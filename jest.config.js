// These packages ship ES modules or JSX, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@?tamagui',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const ROOTS = ['<rootDir>/app', '<rootDir>/test'];
const OPENAPI_SETUP_FILE = '<rootDir>/test/openapi/setup.js';

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    roots: ROOTS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.js'],
    testPathIgnorePatterns: ['/app/(domain|services|store)/'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [OPENAPI_SETUP_FILE, '<rootDir>/test/setupUi.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      roots: ROOTS,
      displayName: 'logic',
      testMatch: ['<rootDir>/app/(domain|services|store)/**/*.test.js'],
      transformIgnorePatterns: ['/node_modules/(?!fast-check|pure-rand|uuid)'],
      setupFilesAfterEnv: [OPENAPI_SETUP_FILE],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
