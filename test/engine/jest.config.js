const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  roots: ['<rootDir>/test/engine'],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: [
    ...baseConfig.setupFilesAfterEnv,
    '<rootDir>/test/engine/host/jestSetup.ts',
  ],
  // More inference threads than cores slow the engine down about 30 times.
  maxWorkers: 1,
};
