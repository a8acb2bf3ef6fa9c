import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {decodeSamples, encodeSamples} from '../../../dev/testing/audioFiles';
import {
  copyTrackFiles,
  openPcmReader,
  removeTrackFiles,
  toAbsolutePath,
  writeWavHeader,
} from '.';

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem();
});

afterEach(() => fileSystem.dispose());

async function writeSegment(filePath, samples) {
  const path = toAbsolutePath(fileSystem, filePath);
  await writeWavHeader(fileSystem, path, {
    sampleRate: 48_000,
    channelCount: 2,
    frameCount: samples.length / 2,
  });
  await fileSystem.appendBase64(path, encodeSamples(samples));
}

const listDocuments = () =>
  fileSystem.listDirectory(fileSystem.documentsDirectory);

beforeEach(async () => {
  await writeSegment('a.wav', [1, -1, 2, -2]);
  await writeSegment('a.wav.1', [3, -3, 4, -4]);
  await fileSystem.writeText(toAbsolutePath(fileSystem, 'a.wav.peaks'), 'x');
});

describe('openPcmReader', () => {
  test('reports the format and the frames of all segments', async () => {
    expect(await openPcmReader(fileSystem, 'a.wav')).toMatchObject({
      sampleRate: 48_000,
      channelCount: 2,
      frameCount: 4,
    });
  });

  test.each([
    ['inside a segment', 3, 1, [4, -4]],
    ['across segments', 1, 2, [2, -2, 3, -3]],
    ['that starts before the track', -5, 6, [1, -1]],
    ['that ends after the track', 3, 100, [4, -4]],
    ['outside the track', 4, 100, []],
  ])('reads a range %s', async (_, startFrame, frameCount, expected) => {
    const reader = await openPcmReader(fileSystem, 'a.wav');
    const base64 = await reader.readFrames(startFrame, frameCount);
    expect(decodeSamples(base64)).toEqual(expected);
  });

  test('rejects for a missing file', async () => {
    await expect(openPcmReader(fileSystem, 'b.wav')).rejects.toThrow(
      'does not exist',
    );
  });
});

test('copyTrackFiles copies every segment and the peaks', async () => {
  await copyTrackFiles(fileSystem, 'a.wav', 'copy/b.wav');
  expect(
    await fileSystem.listDirectory(toAbsolutePath(fileSystem, 'copy')),
  ).toEqual(['b.wav', 'b.wav.1', 'b.wav.peaks']);
});

test('removeTrackFiles removes the files of that track only', async () => {
  await writeSegment('a.wav.tmp.1', []);
  await writeSegment('a.wav.flac', []);
  await writeSegment('b.wav', []);
  await removeTrackFiles(fileSystem, 'a.wav');
  expect(await listDocuments()).toEqual(['a.wav.flac', 'b.wav']);
});
