import Config from 'react-native-config';

import {createConfig} from './config';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      getConstants: () => ({scriptURL: 'http://laptop.test:8081/index.bundle'}),
    }),
  },
}));

function getApiUrl({isDebug, setting}) {
  global.__DEV__ = isDebug;
  Config.API_URL = setting;
  return createConfig().apiUrl;
}

test("a debug build defaults to the API on Metro's host", () => {
  expect(getApiUrl({isDebug: true, setting: ''})).toBe(
    'http://laptop.test:3000',
  );
});

test('a release build uses an HTTPS API_URL', () => {
  const setting = 'https://api.example.com';
  expect(getApiUrl({isDebug: false, setting})).toBe(setting);
});

test.each([undefined, 'http://api.example.com'])(
  'a release build rejects the API_URL %s',
  setting => {
    expect(() => getApiUrl({isDebug: false, setting})).toThrow('HTTPS');
  },
);
