import {truncateSync, writeFileSync} from 'node:fs';

import {
  createToneFile,
  setUpImportServices,
} from '../../../dev/testing/audioFiles';
import {inspectAudio, UnreadableAudioError} from '.';

const services = setUpImportServices();

describe.each([
  ['wav', 'u8 s16le s24le s32le f32le f64le alaw mulaw'],
  ['aiff', 'u8 s8 s16be s16le s24be s32be f32be f64be alaw mulaw'],
  ['caf', 's8 s16be s16le s24be s32le f32be f32le f64le alaw mulaw'],
])('a PCM %s file', (container, encodings) => {
  test.each(encodings.split(' '))('has its %s layout read', async encoding => {
    const codec = `pcm_${encoding}`;
    const path = createToneFile(
      services.fileSystem,
      `a.${container}`,
      '-c:a',
      codec,
    );
    const {pcmLayout, sizeBytes} = await inspectAudio(services, path);
    expect(pcmLayout).toMatchObject({
      encoding,
      sampleRate: 44_100,
      channelCount: 2,
      frameCount: 44_100,
      dataOffset: sizeBytes - 44_100 * pcmLayout.bytesPerFrame,
    });
  });
});

test('reads the duration of an RF64 file', async () => {
  const path = createToneFile(services.fileSystem, 'a.wav', '-rf64', 'always');
  expect((await inspectAudio(services, path)).durationMs).toBe(1000);
});

test.each([
  ['a.caf', 'alac'],
  ['a.caf', 'adpcm_ima_qt'],
  ['a.aiff', 'adpcm_ima_qt'],
])('knows the duration of an undecodable %s in %s', async (name, codec) => {
  const path = createToneFile(services.fileSystem, name, '-c:a', codec);
  const {durationMs, isDecodable} = await inspectAudio(services, path);
  expect(isDecodable).toBe(false);
  expect(durationMs / 1000).toBeCloseTo(1, 1);
});

describe.each(['a.wav', 'a.aiff', 'a.caf'])('a truncated %s', name => {
  test('has the duration of its remaining samples', async () => {
    const path = createToneFile(services.fileSystem, name);
    truncateSync(path, (await services.fileSystem.getSize(path)) - 22_050 * 4);
    expect((await inspectAudio(services, path)).durationMs).toBe(500);
  });

  test('is unreadable if the header is cut', async () => {
    const path = createToneFile(services.fileSystem, name);
    truncateSync(path, 30);
    await expect(inspectAudio(services, path)).rejects.toThrow(
      UnreadableAudioError,
    );
  });
});

test.each([
  ['empty.m4a', ''],
  ['text.mp3', 'These are lyrics, not audio.'],
  ['zeros.wav', Buffer.alloc(10_000)],
])('rejects %s as unreadable', async (name, content) => {
  const path = `${services.fileSystem.cacheDirectory}/${name}`;
  writeFileSync(path, content);
  await expect(inspectAudio(services, path)).rejects.toThrow(
    UnreadableAudioError,
  );
});
