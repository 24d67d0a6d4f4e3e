/** Every package is compiled, since React Native's and many others are not published as CommonJS. */
const sharedOptions = {
  transformIgnorePatterns: [
    '/node_modules/(@babel|lodash|luxon|react|react-test-renderer|scheduler)/',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/(dev/)?dist/'],
};

const appOptions = {
  ...sharedOptions,
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-11T17:40:00Z') },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './dev/testing/mockNativeModules.js'],
  setupFilesAfterEnv: ['./dev/testing/resetAppState.js'],
};

export default {
  testTimeout: 30_000,
  projects: [
    {
      ...appOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/src/**/*.test.{js,jsx}', '<rootDir>/index.test.js'],
    },
    {
      ...appOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/**/*.test.android.{js,jsx}', '<rootDir>/index.test.js'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{dev,plugins}/**/*.test.js'],
    },
  ],
};
