module.exports = {
  ...require('../simulation/jest.config'),
  displayName: 'faults',
  testMatch: ['<rootDir>/test/faults/*.test.js'],
  // A debug build encrypts slowly.
  testTimeout: 300_000,
};
