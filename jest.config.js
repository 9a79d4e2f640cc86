// Packages that Node cannot load as they ship. Only React Native's need Babel, which is slow.
const FOR_BABEL = '(jest-)?react-native|@react-native|@notifee|@?expo';
const FOR_SWC = '@react-navigation|d3-|internmap|standard-navigation|uuid';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const swc = ['@swc/jest', { jsc: { target: 'es2022' } }];

const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transform: { [`/node_modules/(${FOR_BABEL})`]: 'babel-jest', '\\.[jt]s$': swc },
  transformIgnorePatterns: [`/node_modules/(?!${FOR_BABEL}|${FOR_SWC})`],
  setupFiles: ['<rootDir>/tests/support/nodeSetup.js'],
};

function phoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper,
    transform: { [`/node_modules/(@?firebase|${FOR_SWC}).*\\.m?js$`]: swc },
    transformIgnorePatterns: [`/node_modules/(?!${FOR_BABEL}|@?firebase|${FOR_SWC})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeViews.ts'],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  };
}

module.exports = {
  testTimeout: 90_000,
  // Jest would use one on two cores, and leave a core idle while it waits for the emulators.
  maxWorkers: 2,
  globalSetup: '<rootDir>/tests/support/server/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/server/globalTeardown.ts',
  projects: [
    nodeProject,
    phoneProject('ios', ['**/*.test.tsx']),
    phoneProject('android', ['**/tests/acceptance/*.test.tsx']),
  ],
};
