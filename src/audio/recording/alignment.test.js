import {findOnsets} from '../../../dev/testing/audio/measurements';
import {createRecordingFixture} from '../../../dev/testing/audio/recordingFixture';
import {SAMPLE_RATE, toFrames} from '../../../dev/testing/audio/signals';
import {StopReason} from '../../constants/recording';
import {framesToMs} from '../graph/units';
import {createAlignment} from './alignment';

const START_MS = 2000;
const CLICK_MS = 2500;
const TOLERANCE_MS = 5;
const WIRED = {inputLatencyMs: 6, outputLatencyMs: 11};
const BLUETOOTH = {inputLatencyMs: 20, outputLatencyMs: 200};

const CLICK_FRAME = toFrames(CLICK_MS / 1000);
const getClickSample = frame => (frame === CLICK_FRAME ? 0.8 : 0);

/** Records the output of a project whose only sound is a click at CLICK_MS. */
async function recordClick({startDelayMs = 0, route = WIRED, ...takeFields}) {
  const {session, recorder, audioSession, recordTake, advanceTime} =
    await createRecordingFixture([{signals: [getClickSample], seconds: 3}]);
  audioSession.simulateRouteChange(route);
  recorder.simulateStartDelay(startDelayMs);
  recorder.simulateLoopback();

  const result = recordTake({startMs: START_MS, ...takeFields});
  await advanceTime(takeFields.hasCountIn ? 3.5 : 1.5);
  session.stop(StopReason.Requested);
  return (await result).savedTake;
}

const getOnsetTimesMs = ({samples, startOffsetMs}) =>
  findOnsets(samples, {threshold: 0.01}).map(
    frame => startOffsetMs + framesToMs(frame, SAMPLE_RATE),
  );

const getClickErrorMs = (take, expectedMs) =>
  Math.abs(getOnsetTimesMs(take).at(-1) - expectedMs);

describe.each([110, 270])('with a recorder that starts %i ms late', delayMs => {
  test.each([
    ['on wired headphones', {route: WIRED}],
    ['on Bluetooth', {route: BLUETOOTH}],
    ['after a count-in', {hasCountIn: true}],
  ])('a click recorded %s lands on the played one', async (_, options) => {
    const take = await recordClick({startDelayMs: delayMs, ...options});

    expect(getClickErrorMs(take, CLICK_MS)).toBeLessThan(TOLERANCE_MS);
  });

  test('the audible part of the take starts at the playhead', async () => {
    const take = await recordClick({startDelayMs: delayMs});

    expect(take.startOffsetMs + take.trimStartMs).toBe(START_MS);
  });
});

test.each([-40, 400])('an offset of %i ms moves the take', async offsetMs => {
  const take = await recordClick({timingOffsetMs: offsetMs});

  expect(getClickErrorMs(take, CLICK_MS + offsetMs)).toBeLessThan(TOLERANCE_MS);
});

test('the four clicks of the count-in fall in the trimmed part', async () => {
  const take = await recordClick({hasCountIn: true});

  const audibleStartMs = take.startOffsetMs + take.trimStartMs;
  const trimmedTimesMs = getOnsetTimesMs(take).filter(
    timeMs => timeMs < audibleStartMs,
  );
  expect(trimmedTimesMs).toHaveLength(4);
});

test('drift between the clocks does not move the start of a long take', () => {
  const alignBlock = createAlignment(
    {startMs: 0, timingOffsetMs: 0},
    {inputLatencyMs: 0, outputLatencyMs: 0},
  );
  const clockReference = {positionMs: 0, contextTime: 0};
  alignBlock({capturedMs: 1100, contextTime: 1, clockReference});

  const {preRollMs} = alignBlock({
    capturedMs: 600_130,
    contextTime: 600,
    clockReference,
  });

  expect(preRollMs).toBe(100);
});
