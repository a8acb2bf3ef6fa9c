import {
  getMaxError,
  getPeak,
  getRms,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {
  buildMix,
  renderGraph,
  renderMix,
} from '../../../dev/testing/audio/renderGraph';
import {
  CENTER_GAIN,
  createConstant,
  createImpulse,
  createSine,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {createLimiter} from './limiter';
import {getEffectTailMs, MAX_TRACKS_PER_BATCH} from './mixGraph';

describe('mute and solo', () => {
  // Each track has its own power of two, so the sum shows which ones play.
  const LEVELS = [0.1, 0.2, 0.4];

  test.each([
    ['all unmuted tracks play', [{}, {}, {}], 0.7],
    ['a muted track is silent', [{muted: true}, {}, {}], 0.6],
    ['only solo tracks play', [{solo: true}, {}, {solo: true}], 0.5],
    ['a muted solo track plays', [{}, {muted: true, solo: true}, {}], 0.2],
  ])('%s', async (_, settings, expectedSum) => {
    const [left] = await renderMix(
      settings.map((fields, index) => ({
        ...fields,
        signals: [createConstant(LEVELS[index])],
      })),
    );

    expect(getMaxError(left, () => expectedSum * CENTER_GAIN)).toBeLessThan(
      1e-6,
    );
  });
});

test.each([-60, -6, 0, 6])(
  'a volume of %d dB scales by 10^(dB/20)',
  async volumeDb => {
    const [left] = await renderMix([
      {signals: [createConstant(0.5)], volumeDb},
    ]);

    expect(toDb(left[0] / (0.5 * CENTER_GAIN))).toBeCloseTo(volumeDb, 3);
  },
);

describe('pan', () => {
  test.each([-100, -30, 0, 50, 100])(
    'follows the equal-power law at %d',
    async pan => {
      const [left, right] = await renderMix([
        {signals: [createConstant(0.5)], pan},
      ]);

      const angle = (((pan + 100) / 200) * Math.PI) / 2;
      expect(left[0]).toBeCloseTo(0.5 * Math.cos(angle), 6);
      expect(right[0]).toBeCloseTo(0.5 * Math.sin(angle), 6);
    },
  );

  const signals = [createConstant(0.2), createConstant(0.6)];

  test('keeps the channels of a centered stereo track apart', async () => {
    const [left, right] = await renderMix([{signals}]);

    expect(left[0]).toBeCloseTo(0.2 * CENTER_GAIN, 6);
    expect(right[0]).toBeCloseTo(0.6 * CENTER_GAIN, 6);
  });

  test('blends a half-panned stereo track halfway to mono', async () => {
    const [left, right] = await renderMix([{signals, pan: 50}]);

    expect(left[0]).toBeCloseTo(0.3 * Math.cos((3 * Math.PI) / 8), 6);
    expect(right[0]).toBeCloseTo(0.5 * Math.sin((3 * Math.PI) / 8), 6);
  });

  test('moves both channels of a hard-panned stereo track to one side', async () => {
    const [left, right] = await renderMix([{signals, pan: -100}]);

    expect(left[0]).toBeCloseTo(0.4, 6);
    expect(getPeak(right)).toBe(0);
  });
});

describe('delay', () => {
  const impulseTrack = {signals: [createImpulse(0.5)], pan: -100, delayMs: 20};
  const delayFrames = toFrames(0.02);

  test.each([0, 40, 90])(
    'repeats like a feedback loop at %d%% feedback',
    async delayFeedback => {
      const [left] = await renderMix(
        [{...impulseTrack, delayMix: 100, delayFeedback}],
        1.29,
      );

      const getExpected = frame =>
        frame > 0 && frame % delayFrames === 0
          ? 0.5 * (delayFeedback / 100) ** (frame / delayFrames - 1)
          : 0;
      expect(getMaxError(left, getExpected)).toBeLessThan(5e-4);
    },
  );

  test('splits power equally between dry and wet at 50% mix', async () => {
    const [left] = await renderMix([{...impulseTrack, delayMix: 50}], 0.03);

    expect(left[0]).toBeCloseTo(0.5 * Math.SQRT1_2, 4);
    expect(left[delayFrames]).toBeCloseTo(0.5 * Math.SQRT1_2, 4);
  });

  test('delays by the maximum time of 2 s', async () => {
    const [left] = await renderMix(
      [{...impulseTrack, delayMix: 100, delayMs: 2000}],
      2.1,
    );

    expect(left[toFrames(2)]).toBeCloseTo(0.5, 4);
  });
});

describe('reverb', () => {
  const wetTrack = {signals: [createImpulse(1)], reverbMix: 100};
  const getEnergyDb = samples =>
    toDb(getRms(samples) * Math.sqrt(samples.length));

  test('passes the input unchanged at 0%', async () => {
    const sine = createSine(440, 0.5);
    const [left] = await renderMix([{signals: [sine], reverbMix: 0}], 0.1);

    expect(getMaxError(left, frame => sine(frame) * CENTER_GAIN)).toBeLessThan(
      1e-6,
    );
  });

  test('has no dry signal at 100%', async () => {
    const [left] = await renderMix([wetTrack], 0.1);

    expect(Math.abs(left[0])).toBeLessThan(1e-4);
  });

  test.each([0, 30, 50, 100])(
    'is about as loud as the dry signal at size %d',
    async reverbSize => {
      const [left] = await renderMix([{...wetTrack, reverbSize, pan: -100}], 1);

      // The damping of the treble takes a few dB from a full-band impulse.
      expect(getEnergyDb(left)).toBeGreaterThan(-5);
      expect(getEnergyDb(left)).toBeLessThan(0);
    },
  );

  test('rings longer as the size grows', async () => {
    const lateLevels = [];
    for (const reverbSize of [0, 25, 50, 75, 100]) {
      const [left] = await renderMix([{...wetTrack, reverbSize}], 0.6);
      lateLevels.push(getRms(left.subarray(toFrames(0.3))));
    }

    lateLevels
      .slice(1)
      .forEach((level, index) =>
        expect(level).toBeGreaterThan(lateLevels[index]),
      );
  });

  test('stays on the side of a hard-panned track', async () => {
    const [, right] = await renderMix([{...wetTrack, pan: -100}], 0.2);

    expect(getPeak(right)).toBeLessThan(1e-7);
  });
});

test('the effects fall by 60 dB within the reported tail', async () => {
  const settings = {
    delayMix: 50,
    delayMs: 100,
    delayFeedback: 50,
    reverbMix: 50,
    reverbSize: 30,
  };
  const tailSeconds = getEffectTailMs(settings) / 1000;
  const [left] = await renderMix(
    [{...settings, signals: [createImpulse(1)]}],
    tailSeconds + 0.3,
  );

  const remainder = getPeak(left.subarray(toFrames(tailSeconds)));
  expect(toDb(remainder / getPeak(left))).toBeLessThan(-60);
});

test("a full batch of tracks with every effect fits the native engine's queue", async () => {
  const track = {
    signals: [createSine(440, 0.1)],
    micModelId: 'stage-dynamic',
    delayMix: 50,
    delayMs: 20,
    delayFeedback: 90,
    reverbMix: 50,
  };
  const tracks = Array.from({length: MAX_TRACKS_PER_BATCH}, (_, index) => ({
    ...track,
    reverbSize: index % 2 === 0 ? 25 : 75,
  }));

  const [left] = await renderGraph(0.05, graph =>
    buildMix(
      {...graph, output: createLimiter(graph.nodes, graph.output)},
      tracks,
    ),
  );

  expect(getPeak(left)).toBeGreaterThan(0.1);
});
