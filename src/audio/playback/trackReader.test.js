import {createAudioEngine} from '../../../dev/services/node/audioEngine';
import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {
  getMaxError,
  getMaxStep,
  getPeak,
} from '../../../dev/testing/audio/measurements';
import {writeSignalTrack} from '../../../dev/testing/audio/playerFixture';
import {
  createConstant,
  SAMPLE_RATE,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {createTrackReader} from './trackReader';

const services = {
  audioEngine: createAudioEngine(),
  fileSystem: createFileSystem(),
};
afterAll(() => services.fileSystem.dispose());

/** Each sample is its own time in the file, in seconds. */
const ramp = frame => frame / SAMPLE_RATE;

const writeTrack = fields =>
  writeSignalTrack(services.fileSystem, {
    id: 'track',
    signals: [ramp],
    seconds: 1,
    ...fields,
  });

async function readSamples(track, startFrame = 0, frameCount = toFrames(2)) {
  const buffer = await createTrackReader(services, SAMPLE_RATE).readRange(
    track,
    startFrame,
    frameCount,
  );
  return buffer.getChannelData(0).slice();
}

test('reads a stem unchanged, with silence around it', async () => {
  const track = await writeTrack({signals: [createConstant(0.5)]});
  const samples = await readSamples(track, -100);

  const getExpected = frame =>
    frame >= 100 && frame < 100 + toFrames(1) ? 0.5 : 0;
  expect(getMaxError(samples, getExpected)).toBeLessThan(1e-4);
});

test.each([250, -250])(
  'positions the file at an offset of %d ms',
  async startOffsetMs => {
    const samples = await readSamples(await writeTrack({startOffsetMs}));

    expect(samples[toFrames(0.5)]).toBeCloseTo(0.5 - startOffsetMs / 1000, 4);
  },
);

test('trims without moving the audio', async () => {
  const samples = await readSamples(
    await writeTrack({trimStartMs: 200, trimEndMs: 300}),
  );

  expect(getPeak(samples.subarray(0, toFrames(0.2)))).toBe(0);
  expect(samples[toFrames(0.21)]).toBeCloseTo(0.21, 4);
  expect(samples[toFrames(0.69)]).toBeCloseTo(0.69, 4);
  expect(getPeak(samples.subarray(toFrames(0.7)))).toBe(0);
});

test.each([
  ['trimmed ends', {trimStartMs: 200, trimEndMs: 300}],
  ['the ends of a take', {kind: 'recording', startOffsetMs: 100}],
])('fades %s', async (_, fields) => {
  const samples = await readSamples(
    await writeTrack({...fields, signals: [createConstant(0.5)]}),
  );

  expect(getMaxStep(samples)).toBeLessThan(0.003);
});

test('continues a fade in a read that begins inside it', async () => {
  const track = await writeTrack({trimStartMs: 200});
  const startFrame = toFrames(0.202);
  const whole = await readSamples(track);
  const part = await readSamples(track, startFrame, 1000);

  expect(getMaxError(part, frame => whole[startFrame + frame])).toBe(0);
});

test('rejects a file at another sample rate', async () => {
  const opening = createTrackReader(services, 44100).openTrack(
    await writeTrack({}),
  );

  await expect(opening).rejects.toThrow('sampleRate is 48000, expected 44100');
});
