import {truncateSync} from 'node:fs';

import {probeAudio} from '../../../dev/services/node/ffmpeg';
import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {createToneFile, encodeSamples} from '../../../dev/testing/audioFiles';
import {readWavHeader, repairWavHeader, writeWavHeader} from './wav';

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem();
});

afterEach(() => fileSystem.dispose());

async function writeMonoFile({declaredFrameCount, frameCount}) {
  const path = `${fileSystem.cacheDirectory}/take.wav`;
  const format = {sampleRate: 8000, channelCount: 1};
  await writeWavHeader(fileSystem, path, {
    ...format,
    frameCount: declaredFrameCount,
  });
  await fileSystem.appendBase64(path, encodeSamples(Array(frameCount).fill(1)));
  return path;
}

test('writes a header that ffprobe reads', async () => {
  const path = await writeMonoFile({declaredFrameCount: 800, frameCount: 800});
  expect(probeAudio(path)).toEqual({
    container: 'wav',
    durationMs: 100,
    sampleRate: 8000,
    channelCount: 1,
  });
});

test('finds the samples after a metadata chunk', async () => {
  const path = createToneFile(fileSystem, 'a.wav', '-metadata', 'title=Demo');
  const {dataOffset} = await readWavHeader(fileSystem, path);
  expect(dataOffset).toBe((await fileSystem.getSize(path)) - 44_100 * 4);
});

test('counts only the frames that a truncated file holds', async () => {
  const path = await writeMonoFile({declaredFrameCount: 800, frameCount: 300});
  expect((await readWavHeader(fileSystem, path)).frameCount).toBe(300);
});

test('rejects a file without WAV chunks', async () => {
  const path = `${fileSystem.cacheDirectory}/zeros.wav`;
  await fileSystem.writeBase64(path, encodeSamples(Array(5000).fill(0)));
  await expect(readWavHeader(fileSystem, path)).rejects.toThrow('no "fmt "');
});

test.each([0, 100])(
  'repairs a header that declares %i of 800 frames',
  async declaredFrameCount => {
    const expectedHash = await fileSystem.hashSha256(
      await writeMonoFile({declaredFrameCount: 800, frameCount: 800}),
    );
    const path = await writeMonoFile({declaredFrameCount, frameCount: 800});
    await repairWavHeader(fileSystem, path);
    expect(await fileSystem.hashSha256(path)).toBe(expectedHash);
  },
);

test('leaves a partial last frame out of a repaired header', async () => {
  const path = await writeMonoFile({declaredFrameCount: 0, frameCount: 800});
  truncateSync(path, (await fileSystem.getSize(path)) - 1);
  expect((await repairWavHeader(fileSystem, path)).frameCount).toBe(799);
});
