import {
  ALL_EFFECTS,
  setUpExportFixture,
} from '../../../dev/testing/audio/exportFixture';
import {
  getMaxError,
  getPeak,
  getPeakDb,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {buildMix, renderGraph} from '../../../dev/testing/audio/renderGraph';
import {
  CENTER_GAIN,
  createConstant,
  createImpulse,
  createSine,
  getDecodedRamp,
  RAMP,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {createLimiter, LIMITER_LATENCY_FRAMES} from '../graph/limiter';
import {ExportTarget} from './plan';
import {RENDER_BLOCK_MS} from './renderWav';

const BLOCK_SECONDS = RENDER_BLOCK_MS / 1000;

const {exportChannels} = setUpExportFixture();

test('a block render matches a continuous one to -60 dB', async () => {
  const seconds = BLOCK_SECONDS + 1;
  const trackFields = [
    {
      signals: [createSine(220, 0.9)],
      volumeDb: 6,
      ...ALL_EFFECTS,
      reverbSize: 0,
    },
    {
      signals: [createSine(331, 0.9)],
      pan: -40,
      delayMix: 60,
      delayMs: 700,
      delayFeedback: 60,
    },
  ].map(fields => ({...fields, seconds}));

  const channels = await exportChannels(trackFields);
  const expectedChannels = await renderGraph(seconds, graph => {
    const output = createLimiter(graph.nodes, graph.output);
    buildMix({...graph, output}, trackFields);
  });

  expect(getPeakDb(channels)).toBeCloseTo(-0.3, 1);
  expectedChannels.forEach((expected, channelIndex) => {
    const error = getMaxError(
      expected.subarray(LIMITER_LATENCY_FRAMES),
      frame => channels[channelIndex][frame],
    );
    expect(toDb(error)).toBeLessThan(-60);
  });
});

test('an untouched stem comes out bit for bit, across a block boundary', async () => {
  const seconds = BLOCK_SECONDS + 0.5;
  const signals = [RAMP, frame => -RAMP(frame)];

  const [left, right] = await exportChannels([{signals, seconds}], {
    target: ExportTarget.Track,
  });

  expect(left).toHaveLength(toFrames(seconds));
  expect(getMaxError(left, getDecodedRamp)).toBe(0);
  expect(getMaxError(right, frame => -getDecodedRamp(frame))).toBe(0);
});

// With 12, a full batch shares its context with the limiter: the largest graph.
test.each([12, 16])(
  '%d tracks with every effect are all in the mix',
  async trackCount => {
    const pairCount = trackCount / 2;
    const pair = [25, 75].map(reverbSize => ({
      signals: [createSine(440, 0.04)],
      seconds: 0.25,
      ...ALL_EFFECTS,
      reverbSize,
    }));
    const request = {loop: {startMs: 0, endMs: 500}};

    const [pairMix] = await exportChannels(pair, request);
    const [mix] = await exportChannels(
      Array(pairCount).fill(pair).flat(),
      request,
    );

    const error = getMaxError(mix, frame => pairCount * pairMix[frame]);
    expect(getPeak(mix)).toBeGreaterThan(0.1);
    expect(toDb(error)).toBeLessThan(-60);
  },
);

test('batches are limited as one sum, not one by one', async () => {
  const values = [...Array(6).fill(0.5), ...Array(5).fill(-0.5)];

  const [left] = await exportChannels(
    values.map(value => ({signals: [createConstant(value)]})),
  );

  expect(getMaxError(left, () => 0.5 * CENTER_GAIN)).toBeLessThan(0.001);
});

test('batches with different pre-rolls stay aligned', async () => {
  const click = {signals: [createImpulse(0.1)]};
  const dryTracks = Array(6).fill({...click, startOffsetMs: 2000});
  const echoTrack = {
    ...click,
    delayMix: 100,
    delayMs: 2000,
    delayFeedback: 0,
  };

  const [left] = await exportChannels([echoTrack, ...dryTracks], {
    loop: {startMs: 1900, endMs: 2400},
  });

  expect(left[toFrames(0.1)]).toBeCloseTo(0.7 * CENTER_GAIN, 3);
});
