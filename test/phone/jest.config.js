module.exports = { rootDir: '../..', testMatch: ['<rootDir>/test/phone/**/*.test.ts'] };
