module.exports = {
  displayName: 'native audio',
  rootDir: '../..',
  roots: ['<rootDir>/src/audio', '<rootDir>/dev'],
  testMatch: [
    '**/src/audio/**/*.test.js',
    '**/bufferQueueSource.test.js',
    '**/*.nativeTest.js',
  ],
  // These never create an audio context.
  testPathIgnorePatterns: ['/src/audio/files/', '/src/audio/import/'],
  testTimeout: 300_000,
  setupFilesAfterEnv: ['<rootDir>/dev/nativeAudio/installHost.js'],
  moduleNameMapper: {
    '^(\\.|.*/node)/audioEngine$': '<rootDir>/dev/nativeAudio/audioEngine.js',
    '^react-native-audio-api$':
      '<rootDir>/node_modules/react-native-audio-api/lib/commonjs',
  },
};
