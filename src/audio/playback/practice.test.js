import {
  findOnsets,
  getAmplitude,
  getMaxError,
} from '../../../dev/testing/audio/measurements';
import {createPlayerFixture} from '../../../dev/testing/audio/playerFixture';
import {
  createSine,
  SAMPLE_RATE,
  toFrames,
} from '../../../dev/testing/audio/signals';

// The stretcher moves each segment by up to this much to match waveforms.
const TIMING_TOLERANCE_MS = 35;

/** Each sample states its own position, from 0 to 10 s. */
const CLOCK_TRACK = {signals: [frame => frame / toFrames(12)], pan: 100};
const readClockMs = sample => sample * 12_000;

const SETTINGS = [
  {speed: 0.5, pitchSemitones: 0},
  {speed: 1.5, pitchSemitones: 0},
  {speed: 1, pitchSemitones: -12},
  {speed: 1, pitchSemitones: 12},
  {speed: 0.85, pitchSemitones: 3},
];

describe.each(SETTINGS)(
  'at $speed× and $pitchSemitones semitones',
  practice => {
    async function playTrack(track, seconds, configure) {
      const {player, advanceTime, getOutput} = await createPlayerFixture([
        track,
      ]);
      player.setPractice(practice);
      configure?.(player);
      await player.play();
      await advanceTime(seconds);
      return {player, channels: await getOutput()};
    }

    test('the pitch depends on the semitones alone', async () => {
      const {channels} = await playTrack(
        {signals: [createSine(440, 0.5)], pan: -100},
        1,
      );

      const expectedHz = 440 * 2 ** (practice.pitchSemitones / 12);
      const samples = channels[0].subarray(toFrames(0.8));
      expect(getAmplitude(samples, expectedHz, SAMPLE_RATE)).toBeGreaterThan(
        0.4,
      );
    });

    test('the playhead moves at that speed, with the audio', async () => {
      const {player, channels} = await playTrack(CLOCK_TRACK, 6);

      const positionMs = player.getPositionMs();
      expect(positionMs / 5850).toBeCloseTo(practice.speed, 1);
      expect(
        Math.abs(readClockMs(channels[1].at(-1)) - positionMs),
      ).toBeLessThan(TIMING_TOLERANCE_MS);
    });

    test('the metronome marks the same beat on each pass of a loop', async () => {
      const {channels} = await playTrack(
        CLOCK_TRACK,
        4.1 / practice.speed,
        player => {
          player.setLoop({startMs: 500, endMs: 1500});
          player.setMetronome({isOn: true, bpm: 60, beatTimesMs: null});
          player.seek(500);
        },
      );

      const [clicks, clock] = channels;
      const positionsMs = findOnsets(clicks).map(frame =>
        readClockMs(clock[frame - 1]),
      );
      expect(positionsMs).toHaveLength(4);
      expect(getMaxError(positionsMs, () => 1000)).toBeLessThan(
        TIMING_TOLERANCE_MS,
      );
    });
  },
);

test('a change of speed continues from the same position', async () => {
  const {player, advanceTime, getOutput} = await createPlayerFixture([
    CLOCK_TRACK,
  ]);
  await player.play();
  await advanceTime(2);
  player.setPractice({speed: 0.5, pitchSemitones: 0});
  await advanceTime(1);

  const [, clock] = await getOutput();
  const later = clock.subarray(toFrames(0.01));
  expect(readClockMs(getMaxError(later, frame => clock[frame]))).toBeLessThan(
    10 + TIMING_TOLERANCE_MS,
  );
});

test('normal settings bypass the stretcher again', async () => {
  const sine = createSine(440, 0.5);
  const {player, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture([{signals: [sine], pan: -100}]);
  player.setPractice({speed: 0.75, pitchSemitones: 2});
  await player.play();
  await advanceTime(1);
  player.setPractice({speed: 1, pitchSemitones: 0});
  await advanceTime(1);

  const [left] = await getOutput();
  const startFrame = toFrames(1.2);
  const timelineFrame = startFrame - getOriginFrame();
  expect(
    getMaxError(left.subarray(startFrame), frame =>
      sine(timelineFrame + frame),
    ),
  ).toBeLessThan(1e-4);
});
