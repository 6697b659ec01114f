const { projects, testTimeout } = require('../../jest.config');

// Separate from the other projects, which need neither Rust nor PostgreSQL.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'simulation',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/simulation/*.test.js'],
  testTimeout,
};
