const SHIPS_AS_ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@?expo',
  '@?firebase',
  'd3-',
  'internmap',
  'standard-navigation',
  'uuid',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPS_AS_ES_MODULES.join('|')})`],
};

function phoneProject(platform, testMatch) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeViews.ts'],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/tests/support/server/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/server/globalTeardown.ts',
  projects: [
    { ...common, displayName: 'node', testMatch: ['**/*.test.ts'] },
    phoneProject('ios', ['**/*.test.tsx']),
    phoneProject('android', ['**/tests/acceptance/*.test.tsx']),
  ],
};
