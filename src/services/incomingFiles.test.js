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
  emitUrl({url: 'content://media/42#1000%3ATake%201.wav'});
  expect(await file).toEqual({uri: 'content://media/42', name: 'Take 1.wav'});
});

test('does not repeat the launch file for a later subscriber', async () => {
  const incomingFiles = createIncomingFiles();
  const listener = jest.fn();
  Linking.getInitialURL
    .mockResolvedValueOnce('file:///Inbox/Demo.wav')
    .mockResolvedValueOnce('file:///Inbox/Demo.wav');

  incomingFiles.subscribe(listener);
  incomingFiles.subscribe(listener);
  await new Promise(setImmediate);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('receives the file that launches a second Android activity', async () => {
  const incomingFiles = createIncomingFiles();
  Linking.getInitialURL
    .mockResolvedValueOnce('content://media/42#1000%3ADemo.wav')
    .mockResolvedValueOnce('content://media/42#2000%3ADemo.wav');

  await waitForFile(incomingFiles);

  expect(await waitForFile(incomingFiles)).toMatchObject({name: 'Demo.wav'});
});
