const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-audio-api',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-iap',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];
const VIEW_LAYERS = ['**/components/**', '**/hooks/**', '**/screens/**'];

/** Builds an override that keeps dev/ and `patterns` out of `files`. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: '*.test.js',
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', ...patterns]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', '*.d.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    curly: 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['*.mjs', 'server/**'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.mjs', '*.test.js', 'dev/**', 'e2e/**', 'server/**'],
      env: {node: true},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {files: ['dev/testing/**'], env: {jest: true}},
    restrictImports(['src/**'], NATIVE_LIBRARIES),
    restrictImports(['src/services/**'], [...VIEW_LAYERS, '**/stores/**']),
    restrictImports(['src/stores/**'], [...NATIVE_LIBRARIES, ...VIEW_LAYERS]),
    restrictImports(
      ['src/{api,audio,constants,utils}/**'],
      [...NATIVE_LIBRARIES, ...VIEW_LAYERS, '**/stores/**'],
    ),
  ],
};
