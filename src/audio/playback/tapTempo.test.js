import {createTapTempo} from './tapTempo';

const getTempo = tapTimesMs => tapTimesMs.map(createTapTempo()).at(-1);

test.each([
  ['one tap gives no tempo', [5000], null],
  ['uneven taps are averaged', [0, 480, 1020, 1500], 120],
  ['a long gap starts a new series', [0, 500, 9000, 10_000], 60],
  ['the tempo stays within its range', [0, 100], 240],
])('%s', (_, tapTimesMs, expectedBpm) => {
  expect(getTempo(tapTimesMs)).toBe(expectedBpm);
});
