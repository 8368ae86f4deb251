/** Logic tests (`*.test.ts`) run in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,desktop,dev,modules,scripts,benchmark,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(native|phone)/'],
};

/** Screen tests (`*.test.tsx`) run once under each phone preset. */
function createScreenProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: ['<rootDir>/{src,modules,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    moduleNameMapper: {
      // Jest loads CommonJS, and this package's React Native export is an ES module.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro bundles this source. In the compiled copy, Babel misses some of the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  // The first screen test of a worker compiles React Native.
  testTimeout: 300_000,
};
