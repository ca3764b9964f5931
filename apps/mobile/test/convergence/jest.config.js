const { projects } = require('../../jest.config');

// The sync code is the same on both platforms, so one preset is enough.
module.exports = {
  ...projects[0],
  displayName: 'convergence',
  rootDir: '../..',
  testMatch: ['**/*.property.ts'],
  globalSetup: '<rootDir>/test/convergence/globalSetup.ts',
  globalTeardown: '<rootDir>/test/convergence/globalTeardown.ts',
  testTimeout: 600_000,
};
