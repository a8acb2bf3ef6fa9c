import {
  createToneFile,
  decodeSamples,
  setUpImportServices,
} from '../../../dev/testing/audioFiles';
import {encodePeak, openPcmReader, toAbsolutePath} from '../files';
import {
  getStagingDirectory,
  importTrack,
  readPreviewPeaks,
  UnsupportedCodecError,
} from '.';

const FILE_PATH = 'projects/a/track.wav';

const services = setUpImportServices();

const importFile = (sourcePath, options) =>
  importTrack(services, {
    sourcePath,
    filePath: FILE_PATH,
    sampleRate: 44_100,
    ...options,
  });

const importTone = options =>
  importFile(createToneFile(services.fileSystem, 'a.wav'), options);

const listProjectFiles = () =>
  services.fileSystem.listDirectory(
    toAbsolutePath(services.fileSystem, 'projects/a'),
  );

async function readTrackSamples() {
  const reader = await openPcmReader(services.fileSystem, FILE_PATH);
  return decodeSamples(await reader.readFrames(0, reader.frameCount));
}

describe('importTrack', () => {
  test.each(['m4a', 'mp3', 'wav', 'aif', 'flac', 'caf'])(
    'keeps the level and the channels of a %s file',
    async extension => {
      await importFile(createToneFile(services.fileSystem, `a.${extension}`));
      // Frame 22,075 is a crest of the tone.
      const [left, right] = (await readTrackSamples()).slice(2 * 22_075);
      expect(left / 32_768).toBeCloseTo(0.5, 1);
      expect(right / 32_768).toBeCloseTo(0, 2);
    },
  );

  test("describes the track at the project's sample rate", async () => {
    expect(await importTone({sampleRate: 48_000})).toEqual({
      filePath: FILE_PATH,
      channelCount: 2,
      frameCount: 48_000,
      durationMs: 1000,
    });
  });

  test('stores every segment and the peaks, and nothing else', async () => {
    await importTone({maxSegmentBytes: 100_000});
    expect(await listProjectFiles()).toEqual([
      'track.wav',
      'track.wav.1',
      'track.wav.peaks',
    ]);
  });

  test('drops the segments of an earlier attempt', async () => {
    await importTone({maxSegmentBytes: 100_000});
    await importTone();
    expect(await readTrackSamples()).toHaveLength(2 * 44_100);
  });

  test('leaves no file when it is cancelled midway', async () => {
    const controller = new AbortController();
    const result = importTone({
      maxSegmentBytes: 50_000,
      onProgress: fraction => fraction > 0.5 && controller.abort(),
      signal: controller.signal,
    });
    await expect(result).rejects.toHaveProperty('name', 'AbortError');
    expect(await listProjectFiles()).toEqual([]);
  });

  test('leaves no file when the disk fills up', async () => {
    services.fileSystem.simulateFreeBytes(1000);
    await expect(importTone()).rejects.toThrow('ENOSPC');
    expect(await listProjectFiles()).toEqual([]);
  });

  test('distinguishes a codec that the device lacks', async () => {
    const path = createToneFile(services.fileSystem, 'a.caf', '-c:a', 'alac');
    await expect(importFile(path)).rejects.toThrow(UnsupportedCodecError);
  });
});

describe('readPreviewPeaks', () => {
  test('returns the peak of each bar', async () => {
    const path = createToneFile(
      services.fileSystem,
      'a.flac',
      '-af',
      'apad=pad_dur=1',
    );
    const bars = await readPreviewPeaks(services, {path, barCount: 4});
    expect([...bars]).toEqual([encodePeak(0.5), encodePeak(0.5), 0, 0]);
  });

  test('leaves no file', async () => {
    const path = createToneFile(services.fileSystem, 'a.wav');
    await readPreviewPeaks(services, {path, barCount: 4});
    const directory = getStagingDirectory(services.fileSystem);
    expect(await services.fileSystem.listDirectory(directory)).toEqual([]);
  });
});
