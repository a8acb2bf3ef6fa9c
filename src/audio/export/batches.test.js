import {
  describeTrack,
  SAMPLE_RATE,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {planBatches} from './batches';

const RANGE = {startFrame: toFrames(200), endFrame: toFrames(221)};
const LONGEST_DELAY = {delayMix: 50, delayMs: 2000, delayFeedback: 90};

function countSourcesPerBatch(trackFields) {
  const tracks = trackFields.map((fields, id) =>
    describeTrack({id, frameCount: toFrames(300), ...fields}),
  );
  return planBatches(tracks, RANGE, SAMPLE_RATE).map(
    ({sources}) => sources.length,
  );
}

test('five stems and a take share one context', () => {
  expect(countSourcesPerBatch(Array(6).fill({reverbMix: 30}))).toEqual([6]);
});

test('tracks with the longest delay are not in memory together', () => {
  expect(countSourcesPerBatch(Array(3).fill(LONGEST_DELAY))).toEqual([1, 1, 1]);
});

test('a take that is silent in the range is not read', () => {
  const take = {frameCount: toFrames(5), startOffsetMs: 10_000};

  expect(countSourcesPerBatch([take])).toEqual([0]);
});
