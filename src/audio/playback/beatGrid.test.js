import {createBeatGrid} from './beatGrid';

const beatTimesMs = [1000, 1500, 2100, 2800];

test.each([
  [1, [1000, 1500, 2100, 2800]],
  [0.5, [1000, 2100]],
  [2, [1000, 1250, 1500, 1800, 2100, 2450, 2800]],
])('a beatMultiplier of %d clicks at %j', (beatMultiplier, expected) => {
  const grid = createBeatGrid({beatTimesMs, beatMultiplier});

  expect(grid.getClickTimesMs(1000, 3000)).toEqual(expected);
});

test('continues the nearest interval outside the detected beats', () => {
  const grid = createBeatGrid({beatTimesMs, beatMultiplier: 1});

  expect(grid.getClickTimesMs(0, 1000)).toEqual([0, 500]);
  expect(grid.getClickTimesMs(3000, 4500)).toEqual([3500, 4200]);
});

test.each([[null], [[]], [[700]]])(
  'uses the manual tempo when beatTimesMs is %j',
  timesMs => {
    const grid = createBeatGrid({
      bpm: 60,
      beatTimesMs: timesMs,
      beatMultiplier: 2,
    });

    expect(grid.getClickTimesMs(0, 2500)).toEqual([0, 1000, 2000]);
  },
);

test('a count-in during a long rest takes the tempo of the music that follows', () => {
  const grid = createBeatGrid({
    beatTimesMs: [0, 60_000, 60_500, 61_000, 61_500, 62_000],
    beatMultiplier: 1,
  });

  expect(grid.getCountInTimesMs(10_000)).toEqual([8000, 8500, 9000, 9500]);
});
