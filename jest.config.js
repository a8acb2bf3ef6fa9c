const shared = {roots: ['<rootDir>/src', '<rootDir>/dev']};

module.exports = {
  // The first test of a file also pays for transforming its imports.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'audio',
      testMatch: ['<rootDir>/src/audio/**/*.test.js'],
    },
    {
      ...shared,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/src/{api,constants,services,stores,utils}/**/*.test.js',
        '<rootDir>/dev/**/*.test.js',
      ],
    },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['<rootDir>/src/{components,hooks,screens}/**/*.test.js'],
      preset: '@react-native/jest-preset',
      // Node's export conditions, which the HTTP fake and axios need here.
      testEnvironment: 'node',
      resolver: 'react-native-worklets/jest/resolver',
      // The entry that Metro uses; the CommonJS build breaks inside worklets.
      moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setUpScreenTests.js'],
      transform: {'^.+\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@reduxjs|immer|react-redux|standard-navigation))',
      ],
    },
  ],
};
