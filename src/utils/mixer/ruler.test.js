import {getRulerMarks} from './ruler';

test.each([
  [2000, [0, 1000, 2000]],
  [204_000, [0, 60_000, 120_000, 180_000]],
  [7_200_000, [0, 1_800_000, 3_600_000, 5_400_000, 7_200_000]],
])('labels %d ms at round times', (endMs, expected) => {
  expect(getRulerMarks({startMs: 0, endMs, width: 358}).labelTimesMs).toEqual(
    expected,
  );
});

test('lists only the ticks on the canvas', () => {
  const canvas = {startMs: 60_100, endMs: 61_100, width: 358};
  expect(getRulerMarks(canvas).tickTimesMs).toEqual([
    60_250, 60_500, 60_750, 61_000,
  ]);
});
