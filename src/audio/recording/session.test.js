import {INPUT_AMPLITUDE} from '../../../dev/services/node/recorder';
import {getAmplitude} from '../../../dev/testing/audio/measurements';
import {createRecordingFixture} from '../../../dev/testing/audio/recordingFixture';
import {SAMPLE_RATE, toFrames} from '../../../dev/testing/audio/signals';
import {TRACK_FREQUENCY_HZ} from '../../../dev/testing/tones';
import {
  MAX_TAKE_HOURS,
  MIN_FREE_BYTES_TO_RECORD,
  RecordingPhase,
  StopReason,
} from '../../constants/recording';
import {findReachedLimit} from './limits';

let fixture;
beforeEach(async () => {
  fixture = await createRecordingFixture();
});

/** Records for `seconds`, calls `stopTake`, and resolves with the result. */
async function recordUntil(seconds, stopTake, takeFields) {
  const result = fixture.recordTake(takeFields);
  await fixture.advanceTime(seconds);
  await stopTake();
  return result;
}

const pressStop = () => fixture.session.stop(StopReason.Requested);

describe('when armed', () => {
  beforeEach(async () => {
    await fixture.session.arm();
    await fixture.advanceTime(0.3);
  });

  test('the input is metered', () => {
    const {peaks} = fixture.session.getState();

    expect(peaks.at(-1)).toBeCloseTo(INPUT_AMPLITUDE);
  });

  test('nothing is stored', async () => {
    const {listDirectory, documentsDirectory} = fixture.fileSystem;

    expect(await listDirectory(documentsDirectory)).toEqual([]);
  });

  test('disarming frees the microphone and the audio session', async () => {
    await fixture.session.disarm();

    expect(fixture.recorder.isCapturing()).toBe(false);
    expect(fixture.audioSession.getActiveMode()).toBeNull();
  });

  test('a call disarms', () => {
    fixture.audioSession.simulateInterruption();

    expect(fixture.session.getState().phase).toBe(RecordingPhase.Idle);
  });

  test('metering continues on a new route', async () => {
    fixture.audioSession.simulateRouteChange({output: 'bluetooth'});
    await fixture.advanceTime(0.3);

    const {phase, peaks} = fixture.session.getState();
    expect(phase).toBe(RecordingPhase.Armed);
    expect(peaks).not.toEqual([]);
  });

  test('a take holds none of the armed time', async () => {
    const {savedTake} = await recordUntil(1, pressStop);

    expect(savedTake.durationMs).toBeLessThanOrEqual(1000);
  });
});

test('a take passes through each phase once', async () => {
  const {session} = fixture;
  const phases = [];
  session.subscribe(() => phases.push(session.getState().phase));

  await recordUntil(3, pressStop, {hasCountIn: true});

  expect(phases.filter((phase, index) => phase !== phases[index - 1])).toEqual([
    RecordingPhase.Starting,
    RecordingPhase.CountIn,
    RecordingPhase.Recording,
    RecordingPhase.Saving,
    RecordingPhase.Idle,
  ]);
});

test('the take is stored without its mic model', async () => {
  const micModelId = 'harmonica-bullet';
  fixture.session.setMonitoring({isOn: true, micModelId});

  const {savedTake} = await recordUntil(1, pressStop, {micModelId});

  expect(
    getAmplitude(savedTake.samples, TRACK_FREQUENCY_HZ, SAMPLE_RATE),
  ).toBeCloseTo(INPUT_AMPLITUDE, 3);
});

test.each([
  [StopReason.Interruption, () => fixture.audioSession.simulateInterruption()],
  [StopReason.RouteChange, () => fixture.audioSession.simulateRouteChange({})],
  [StopReason.Requested, () => fixture.recorder.simulateStopRequest()],
])('the system event "%s" stops and keeps the take', async (reason, emit) => {
  const {stopReason, savedTake} = await recordUntil(2, emit);

  expect(stopReason).toBe(reason);
  expect(savedTake.durationMs).toBeGreaterThan(1900);
  expect(fixture.player.getState().isPlaying).toBe(false);
});

test('a take keeps its pitch up to a route change', async () => {
  const {savedTake} = await recordUntil(1, async () => {
    await fixture.recorder.simulateUndeliveredBlock(3 * TRACK_FREQUENCY_HZ);
    fixture.audioSession.simulateRouteChange({output: 'bluetooth'});
  });

  const ending = savedTake.samples.subarray(-toFrames(0.04));
  expect(getAmplitude(ending, TRACK_FREQUENCY_HZ, SAMPLE_RATE)).toBeCloseTo(
    INPUT_AMPLITUDE,
  );
});

test.each([
  ['under half a second', 0.55, {}],
  ['stopped during the count-in', 1.5, {hasCountIn: true}],
  ['stopped before the microphone starts', 0, {}],
])('a take %s is discarded', async (_, seconds, takeFields) => {
  const {savedTake} = await recordUntil(seconds, pressStop, takeFields);

  expect(savedTake).toBeNull();
  expect(fixture.recorder.isCapturing()).toBe(false);
});

test('a take just over half a second is kept', async () => {
  const {savedTake} = await recordUntil(0.75, pressStop);

  expect(savedTake.durationMs - savedTake.trimStartMs).toBeLessThan(600);
});

test('a take does not start with too little free space', async () => {
  fixture.fileSystem.simulateFreeBytes(MIN_FREE_BYTES_TO_RECORD - 1);

  expect(await fixture.recordTake()).toEqual({
    stopReason: StopReason.LowStorage,
    savedTake: null,
  });
});

test('a take stops while there is still space to save it', async () => {
  const {stopReason, savedTake} = await recordUntil(1, () => {
    fixture.fileSystem.simulateFreeBytes(10_000_000);
    return fixture.advanceTime(2);
  });

  expect(stopReason).toBe(StopReason.LowStorage);
  expect(savedTake.durationMs).toBeGreaterThan(1000);
});

test('a take stops at the maximum duration', async () => {
  const frameCount = toFrames(MAX_TAKE_HOURS * 3600);

  const reason = await findReachedLimit(fixture.fileSystem, {
    frameCount,
    sampleRate: SAMPLE_RATE,
  });

  expect(reason).toBe(StopReason.MaxDuration);
});
