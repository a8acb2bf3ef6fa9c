import {getMaxError, getMaxStep} from '../../../dev/testing/audio/measurements';
import {createPlayerFixture} from '../../../dev/testing/audio/playerFixture';
import {createSine, toFrames} from '../../../dev/testing/audio/signals';

// Its steepest slope is 0.004 a frame, so any click stands out.
const SINE_TRACK = {
  signals: [createSine(103, 0.3)],
  seconds: 3,
  delayMs: 20,
  reverbSize: 0,
};
const MAX_STEP = 0.012;

/** Plays a track, applies each of `changes` a display frame apart, and plays on. */
async function renderChanges(initialFields, changes) {
  const {player, tracks, advanceTime, getOutput} = await createPlayerFixture([
    {...SINE_TRACK, ...initialFields},
  ]);
  await player.play();
  await advanceTime(0.4);
  for (const fields of changes) {
    player.setTracks([{...tracks[0], ...fields}]);
    await advanceTime(0.008);
  }
  await advanceTime(1.8);
  const [left] = await getOutput();
  return left;
}

const getSettledPart = samples => samples.subarray(toFrames(2), toFrames(2.1));

test.each([
  [{}, {muted: true}],
  [{}, {volumeDb: 6}],
  [{pan: 100}, {pan: -100}],
  [{}, {micModelId: 'classic-ribbon'}],
  [{}, {delayMix: 50}],
  [{delayMix: 50}, {delayMix: 0}],
  [{delayMix: 50}, {delayMs: 73}],
  [{delayMix: 50}, {delayFeedback: 40}],
  [{delayMix: 50}, {delayFeedback: 60}],
  [{}, {reverbMix: 50}],
  [{reverbMix: 50}, {reverbSize: 50}],
  [{}, {startOffsetMs: 4}],
])(
  'a track with %j changes to %j without a click',
  async (initialFields, fields) => {
    const changed = await renderChanges(initialFields, [fields]);
    const expected = getSettledPart(
      await renderChanges({...initialFields, ...fields}, []),
    );

    expect(getMaxStep(changed)).toBeLessThan(MAX_STEP);
    expect(
      getMaxError(getSettledPart(changed), frame => expected[frame]),
    ).toBeLessThan(1e-4);
  },
);

test.each([
  ['volumeDb', step => -step / 10],
  ['delayMs', step => 20 + step / 2],
])(
  'a drag of %s ends on its last value without a click',
  async (field, getValue) => {
    const changes = Array.from({length: 101}, (_, step) => ({
      [field]: getValue(step),
    }));
    const dragged = await renderChanges({delayMix: 50}, changes);
    const expected = getSettledPart(
      await renderChanges({delayMix: 50, ...changes.at(-1)}, []),
    );

    expect(getMaxStep(dragged)).toBeLessThan(MAX_STEP);
    expect(
      getMaxError(getSettledPart(dragged), frame => expected[frame]),
    ).toBeLessThan(1e-4);
  },
);

test('a track is removed and restored without a click', async () => {
  const {player, tracks, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture([
      {...SINE_TRACK, pan: -100},
      {...SINE_TRACK, pan: 100},
    ]);
  await player.play();
  await advanceTime(0.4);
  player.setTracks([tracks[1]]);
  await advanceTime(0.4);
  player.setTracks(tracks);
  await advanceTime(0.4);

  const [left, right] = await getOutput();
  expect(getMaxStep(left)).toBeLessThan(MAX_STEP);
  expect(left[getOriginFrame() + toFrames(0.6)]).toBeCloseTo(0, 6);
  expect(left.at(-1)).toBeCloseTo(right.at(-1), 6);
});

test('play, seek and pause do not click', async () => {
  const {player, advanceTime, getOutput} = await createPlayerFixture([
    SINE_TRACK,
  ]);
  player.seek(1002);
  await player.play();
  await advanceTime(0.3);
  player.seek(7);
  await advanceTime(0.3);
  player.pause();
  await advanceTime(0.3);

  const [left] = await getOutput();
  expect(getMaxStep(left)).toBeLessThan(MAX_STEP);
});

test('a change during a long pause applies from the first frame after it', async () => {
  const {player, tracks, advanceTime, getOutput} = await createPlayerFixture([
    SINE_TRACK,
  ]);
  await player.play();
  await advanceTime(0.3);
  player.pause();
  await advanceTime(5);
  player.setTracks([{...tracks[0], muted: true}]);
  await player.play();
  await advanceTime(0.3);

  const [left] = await getOutput();
  expect(getMaxError(left.subarray(toFrames(1)), () => 0)).toBeLessThan(1e-6);
});
