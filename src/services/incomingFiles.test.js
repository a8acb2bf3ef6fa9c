import {Linking} from 'react-native';

import {createIncomingFiles} from './incomingFiles';

jest.mock('react-native', () => ({
  Linking: {
    getInitialURL: jest.fn(async () => null),
    addEventListener: jest.fn(),
  },
}));
jest.mock('./stageDocument', () => ({
  stageDocument: async (fileSystem, document) => document,
}));

const waitForFile = incomingFiles =>
  new Promise((resolve, reject) => incomingFiles.subscribe(resolve, reject));

beforeEach(() => {
  jest.clearAllMocks();
});

test('names an iOS launch file after its path', async () => {
  const uri = 'file:///Inbox/%D0%94%D0%B5%D0%BC%D0%BE%20%231.M4A';
  Linking.getInitialURL.mockResolvedValueOnce(uri);
  expect(await waitForFile(createIncomingFiles())).toEqual({
    uri,
    name: 'Демо #1.M4A',
  });
});

test('names a file shared with the running Android app after the fragment', async () => {
  const file = waitForFile(createIncomingFiles());
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({url: 'content://media/42#Take%201.wav'});
  expect(await file).toEqual({uri: 'content://media/42', name: 'Take 1.wav'});
});

test('reads the launch URL for the first subscriber only', () => {
  const incomingFiles = createIncomingFiles();
  incomingFiles.subscribe(jest.fn());
  incomingFiles.subscribe(jest.fn());
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});
