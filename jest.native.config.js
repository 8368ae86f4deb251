/** Checks that need system packages. They compile C++ and create network namespaces, one at a time. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/native/**/*.test.ts'],
  testTimeout: 120_000,
  maxWorkers: 1,
};
