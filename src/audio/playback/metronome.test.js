import {findOnsets} from '../../../dev/testing/audio/measurements';
import {createPlayerFixture} from '../../../dev/testing/audio/playerFixture';
import {createConstant, SAMPLE_RATE} from '../../../dev/testing/audio/signals';
import {framesToMs} from '../graph/units';

const MANUAL = {isOn: true, bpm: 120, beatTimesMs: null, beatMultiplier: 1};

/** The track is on the right, so the left channel holds the clicks alone. */
async function createFixture(metronome, seconds = 10) {
  const fixture = await createPlayerFixture([
    {signals: [createConstant(0.1)], pan: 100, seconds},
  ]);
  fixture.player.setMetronome({...MANUAL, ...metronome});
  let originFrame;

  return {
    ...fixture,
    async play(options) {
      await fixture.player.play(options);
      originFrame = fixture.getOriginFrame();
    },
    /** Resolves with the click times on the timeline, as if it did not loop. */
    async getClickTimesMs() {
      const [left] = await fixture.getOutput();
      // The first sample of a click is 0.
      return findOnsets(left).map(frame =>
        framesToMs(frame - 1 - originFrame, SAMPLE_RATE),
      );
    },
  };
}

test.each([40, 240])(
  'clicks on the exact frame of each beat at %d BPM',
  async bpm => {
    const {play, advanceTime, getClickTimesMs} = await createFixture({bpm});
    await play();
    await advanceTime(6);

    const expected = Array.from(
      {length: bpm / 10},
      (_, index) => (index * 60_000) / bpm,
    );
    expect(await getClickTimesMs()).toEqual(expected);
  },
);

test('follows detected beats that drift', async () => {
  const beatTimesMs = [210, 700, 1230, 1800, 2410];
  const {play, advanceTime, getClickTimesMs} = await createFixture({
    beatTimesMs,
  });
  await play();
  await advanceTime(2.6);

  expect(await getClickTimesMs()).toEqual(beatTimesMs);
});

test('wraps with the loop', async () => {
  const {player, play, advanceTime, getClickTimesMs} = await createFixture({});
  player.setLoop({startMs: 500, endMs: 1200});
  await play();
  await advanceTime(2.2);

  expect(await getClickTimesMs()).toEqual([0, 500, 1000, 1200, 1700, 1900]);
});

test('stops with the song', async () => {
  const {play, advanceTime, getClickTimesMs} = await createFixture({}, 1.2);
  await play();
  await advanceTime(3);

  expect(await getClickTimesMs()).toEqual([0, 500, 1000]);
});

test.each([
  [{bpm: 200}, [0, 500, 900, 1200, 1500]],
  [{isOn: false}, [0, 500]],
])('takes the change %j during playback', async (changes, expected) => {
  const {player, play, advanceTime, getClickTimesMs} = await createFixture({});
  await play();
  await advanceTime(0.8);
  player.setMetronome({...MANUAL, ...changes});
  await advanceTime(0.9);

  expect(await getClickTimesMs()).toEqual(expected);
});

test('neither drops nor repeats a click when the stream is replaced', async () => {
  const {player, play, advanceTime, getClickTimesMs} = await createFixture({});
  await play();
  for (let endMs = 5000; endMs < 5040; endMs++) {
    player.setLoop({startMs: 0, endMs});
    await advanceTime(0.04);
  }

  expect(await getClickTimesMs()).toEqual([0, 500, 1000, 1500]);
});

describe('a count-in', () => {
  test('gives four beats before the song, with the metronome off', async () => {
    const {play, advanceTime, getClickTimesMs} = await createFixture({
      isOn: false,
    });
    await play({countIn: true});
    await advanceTime(3);

    expect(await getClickTimesMs()).toEqual([-2000, -1500, -1000, -500]);
  });

  test('is in phase with the detected beats at the playhead', async () => {
    const beatTimesMs = [0, 1000, 2000, 3100, 3500, 3900, 4300, 4700];
    const {player, play, advanceTime, getClickTimesMs} = await createFixture({
      beatTimesMs,
    });
    player.seek(3000);
    await play({countIn: true});
    await advanceTime(2.2);

    expect(await getClickTimesMs()).toEqual([
      1500, 1900, 2300, 2700, 3100, 3500,
    ]);
  });

  test('follows the playback speed', async () => {
    const {player, play, advanceTime, getClickTimesMs} = await createFixture({
      isOn: false,
    });
    player.setPractice({speed: 0.5, pitchSemitones: 0});
    await play({countIn: true});
    await advanceTime(4.5);

    expect(await getClickTimesMs()).toEqual([-4000, -3000, -2000, -1000]);
  });

  test('holds the playhead until it ends', async () => {
    const {player, play, advanceTime} = await createFixture({});
    await play({countIn: true});
    await advanceTime(1.9);
    expect(player.getState().isCountingIn).toBe(true);
    expect(player.getPositionMs()).toBe(0);

    await advanceTime(0.3);
    expect(player.getState().isCountingIn).toBe(false);
    expect(player.getPositionMs()).toBeGreaterThan(0);
  });

  test('is cancelled by a pause', async () => {
    const {player, play, advanceTime, getOutput} = await createFixture({});
    await play({countIn: true});
    await advanceTime(0.8);
    player.pause();
    await advanceTime(2);

    const [, right] = await getOutput();
    expect(findOnsets(right)).toHaveLength(2);
  });
});
