module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/phone/**/*.test.ts'],
  // A test starts several Expo processes, which can exceed the default 5 s on a busy machine.
  testTimeout: 120_000,
};
