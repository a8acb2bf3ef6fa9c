import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';

import {createFileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(() => ({jobId: 7, promise: new Promise(() => {})})),
  stopDownload: jest.fn(),
}));

const startDownload = signal =>
  createFileSystem().download({url: 'https://example.com', path: '/a', signal});

test('rejects a download that iOS leaves pending after a lost connection', async () => {
  const result = startDownload();
  downloadFile.mock.lastCall[0].resumable();
  await expect(result).rejects.toThrow('interrupted');
});

test('stops the native transfer when a download is aborted', async () => {
  const controller = new AbortController();
  const result = startDownload(controller.signal);
  controller.abort();
  await expect(result).rejects.toHaveProperty('name', 'AbortError');
  expect(stopDownload).toHaveBeenCalledWith(7);
});
