const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/dist'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'ios', preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Only the device services differ by platform.
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/src/services/device/**/*.test.ts?(x)'],
    },
  ],
};
