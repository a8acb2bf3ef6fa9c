import {
  getAmplitude,
  getMaxError,
  getPeak,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {renderGraph} from '../../../dev/testing/audio/renderGraph';
import {
  createConstant,
  createSine,
  SAMPLE_RATE,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {
  createLimiter,
  LIMITER_CEILING,
  LIMITER_LATENCY_FRAMES,
} from './limiter';
import {dbToGain} from './units';

/** Resolves with the output, aligned with the input. */
async function renderLimiter(signals, seconds = 0.3) {
  const channels = await renderGraph(seconds, ({nodes, output, playSignals}) =>
    playSignals(signals, createLimiter(nodes, output)),
  );
  return channels.map(samples => samples.subarray(LIMITER_LATENCY_FRAMES));
}

test('passes a signal below the ceiling unchanged', async () => {
  const sine = createSine(440, 0.96);
  const [left] = await renderLimiter([sine]);

  expect(getMaxError(left, sine)).toBeLessThan(1e-5);
});

test.each([1, 6, 28, 40])(
  'holds a peak of +%d dBFS at -0.3 dBFS',
  async peakDb => {
    const [left] = await renderLimiter([createSine(440, dbToGain(peakDb))]);

    expect(toDb(getPeak(left))).toBeCloseTo(-0.3, 2);
    expect(getPeak(left)).toBeLessThanOrEqual(Math.fround(LIMITER_CEILING));
  },
);

test('turns a loud bass note down without distorting it', async () => {
  const [left] = await renderLimiter([createSine(50, 4)]);

  const steadyState = left.subarray(toFrames(0.1));
  expect(toDb(getAmplitude(steadyState, 150, SAMPLE_RATE))).toBeLessThan(-60);
});

test('has reduced both channels by the time a peak arrives in one', async () => {
  const peakFrame = 5000;
  const [left] = await renderLimiter([
    createConstant(0.5),
    frame => (frame === peakFrame ? -4 * LIMITER_CEILING : 0),
  ]);

  expect(left[peakFrame]).toBeCloseTo(0.5 / 4, 3);
});

test('recovers gradually after an overload', async () => {
  const endFrame = toFrames(0.3);
  const [left] = await renderLimiter(
    [frame => (frame < endFrame ? 4 : 0.5)],
    1,
  );

  expect(left[endFrame + toFrames(0.06)]).toBeLessThan(0.35);
  expect(left.at(-1)).toBeCloseTo(0.5, 3);
});
