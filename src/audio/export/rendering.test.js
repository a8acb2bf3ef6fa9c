import {
  ALL_EFFECTS,
  setUpExportFixture,
} from '../../../dev/testing/audio/exportFixture';
import {
  findOnsets,
  getAmplitude,
  getMaxError,
  getPeak,
  getPeakDb,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {
  CENTER_GAIN,
  createConstant,
  createImpulse,
  createSine,
  getDecodedRamp,
  RAMP,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {ExportTarget} from './plan';
import {RENDER_BLOCK_MS} from './renderWav';

const BLOCK_SECONDS = RENDER_BLOCK_MS / 1000;
const SINGLE_TRACK = {target: ExportTarget.Track};
const {exportAndDecode, exportChannels} = setUpExportFixture();

/** Three tones that sum to about 9 dB above full scale. */
const LOUD_TRACKS = [110, 3170, 11_990].map(frequencyHz => ({
  signals: [createSine(frequencyHz, 0.7)],
  volumeDb: 6,
}));

describe('mute and solo', () => {
  // Each track has its own constant, so the sum shows which ones are audible.
  const createTracks = (...trackFields) =>
    trackFields.map((fields, index) => ({
      signals: [createConstant(0.1 * 2 ** index)],
      ...fields,
    }));

  test('a mix leaves out muted tracks', async () => {
    const [left] = await exportChannels(createTracks({}, {muted: true}, {}));

    expect(left[100]).toBeCloseTo(0.5 * CENTER_GAIN, 3);
  });

  test('a mix holds only the solo tracks', async () => {
    const tracks = createTracks({}, {solo: true, muted: true}, {});

    const [left] = await exportChannels(tracks);

    expect(left[100]).toBeCloseTo(0.2 * CENTER_GAIN, 3);
  });

  test('a mix leaves out tracks whose files are missing', async () => {
    const [left] = await exportChannels(createTracks({}, {}), {
      missingTrackIds: ['track-0'],
    });

    expect(left[100]).toBeCloseTo(0.2 * CENTER_GAIN, 3);
  });

  test('a single track ignores both', async () => {
    const tracks = createTracks({muted: true}, {solo: true});

    const [left] = await exportChannels(tracks, SINGLE_TRACK);

    expect(left[100]).toBeCloseTo(0.1, 3);
  });
});

describe('a single track', () => {
  test('keeps its volume and pan', async () => {
    const track = {signals: [createConstant(0.5)], volumeDb: -20, pan: -100};

    const [left, right] = await exportChannels([track], SINGLE_TRACK);

    expect(left[100]).toBeCloseTo(0.05 / CENTER_GAIN, 3);
    expect(getPeak(right)).toBe(0);
  });

  test('starts at zero, so that it lines up in a DAW', async () => {
    const startSeconds = BLOCK_SECONDS + 0.25;
    const track = {
      signals: [createImpulse(0.5)],
      startOffsetMs: 1000 * startSeconds,
    };

    const [left] = await exportChannels([track], SINGLE_TRACK);

    expect(findOnsets(left)).toEqual([toFrames(startSeconds)]);
  });
});

describe('effect tails', () => {
  test('the file lasts until the reverb has fallen by 60 dB', async () => {
    const track = {signals: [createSine(440, 0.5)], reverbMix: 100};

    const [left] = await exportChannels([track]);

    expect(getPeakDb([left.subarray(toFrames(1))])).toBeGreaterThan(-30);
    expect(getPeakDb([left.subarray(-toFrames(0.01))])).toBeLessThan(-60);
  });

  test('a longer tail fades out 30 s after the audio', async () => {
    const delay = {delayMix: 100, delayMs: 1000, delayFeedback: 90};

    const [left] = await exportChannels([
      {signals: [createConstant(0.5)], ...delay},
    ]);

    expect(left).toHaveLength(toFrames(31));
    expect(left[toFrames(28.5)]).toBeCloseTo(0.5 * CENTER_GAIN * 0.9 ** 27, 3);
    expect(getPeakDb([left.subarray(-toFrames(0.01))])).toBeLessThan(-60);
  });
});

describe('the loop region', () => {
  const loop = {startMs: 1237, endMs: 1738};

  test('holds exactly the samples between its edges', async () => {
    const track = {signals: [RAMP], seconds: 2};

    const [left] = await exportChannels([track], {...SINGLE_TRACK, loop});

    expect(left).toHaveLength(toFrames(0.501));
    expect(
      getMaxError(left, frame => getDecodedRamp(toFrames(1.237) + frame)),
    ).toBe(0);
  });

  test('equals that part of the full mix, earlier echoes included', async () => {
    const tracks = [{signals: [createSine(440, 0.5)], ...ALL_EFFECTS}];

    const [mix] = await exportChannels(tracks);
    const [region] = await exportChannels(tracks, {loop});

    const error = getMaxError(region, frame => mix[toFrames(1.237) + frame]);
    expect(getPeakDb([region])).toBeGreaterThan(-40);
    expect(toDb(error)).toBeLessThan(-80);
  });
});

describe('formats', () => {
  const CONVERSIONS = [
    {format: 'wav', sampleRate: 44100},
    {format: 'm4a', sampleRate: 48000},
    {format: 'm4a', sampleRate: 44100},
  ];

  test("WAV at the project's rate never passes -0.3 dBFS", async () => {
    const peakDb = getPeakDb(await exportChannels(LOUD_TRACKS));

    expect(peakDb).toBeLessThanOrEqual(-0.3);
    expect(peakDb).toBeGreaterThan(-0.4);
  });

  test.each(CONVERSIONS)(
    '$format at $sampleRate Hz leaves headroom',
    async request => {
      const peakDb = getPeakDb(await exportChannels(LOUD_TRACKS, request));

      expect(peakDb).toBeLessThan(-0.3);
      expect(peakDb).toBeGreaterThan(-2.5);
    },
  );

  test.each(CONVERSIONS)(
    '$format at $sampleRate Hz has that format, and keeps pitch and level',
    async request => {
      const {container, sampleRate, channels} = await exportAndDecode(
        [{signals: [createSine(440, 0.5)]}],
        {...SINGLE_TRACK, ...request},
      );

      expect(container).toContain(request.format);
      expect(sampleRate).toBe(request.sampleRate);
      const gain = getAmplitude(channels[0], 440, sampleRate) / 0.5;
      expect(toDb(gain)).toBeCloseTo(0, 0);
    },
  );
});
