require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait on real files and HTTP, which take over 1 s on a loaded machine.
require('@testing-library/react-native').configure({asyncUtilTimeout: 30_000});

// The store updates screens from real I/O, at times that act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
