/** Logic tests (`*.test.ts`) run in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,desktop,dev,modules,scripts,benchmark,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
};

/** Screen tests (`*.test.tsx`) run once under each phone preset. */
function createScreenProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
};
