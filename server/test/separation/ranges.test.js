import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {UnreadableAudioError} from '../../src/audio/probe.js';
import {planRanges, planRangeSegments} from '../../src/separation/ranges.js';
import {
  mergeSpans,
  MODEL_SAMPLE_RATE,
  OVERLAP_FRAME_COUNT,
  SEGMENT_FRAME_COUNT,
} from '../../src/separation/segments.js';

const STRIDE_FRAME_COUNT = SEGMENT_FRAME_COUNT - OVERLAP_FRAME_COUNT;
const HOUR_FRAME_COUNT = 3600 * MODEL_SAMPLE_RATE;

const frameCounts = fc.oneof(
  fc.integer({min: 1, max: 3 * SEGMENT_FRAME_COUNT}),
  fc.integer({min: 1, max: 3 * HOUR_FRAME_COUNT}),
  // Lengths within two frames of a segment's end.
  fc
    .tuple(fc.nat(40), fc.integer({min: -2, max: 2}))
    .map(
      ([index, offset]) =>
        index * STRIDE_FRAME_COUNT + SEGMENT_FRAME_COUNT + offset,
    ),
);

/** Checks a property of the segments, by range, for an inexact duration. */
function checkPlans(assertPlan) {
  const durationErrorsMs = fc.integer({min: -2000, max: 2000});
  fc.assert(
    fc.property(frameCounts, durationErrorsMs, (frameCount, errorMs) => {
      const durationMs = (1000 * frameCount) / MODEL_SAMPLE_RATE + errorMs;
      const segmentsByRange = planRanges(Math.max(1, durationMs)).map(range =>
        planRangeSegments(range, frameCount),
      );
      assertPlan(segmentsByRange, frameCount);
    }),
    {seed: 1, numRuns: 500},
  );
}

test('segments span exactly the recording', () => {
  checkPlans((segmentsByRange, frameCount) =>
    assert.deepEqual(mergeSpans(segmentsByRange.flat()), {
      startFrame: 0,
      frameCount,
    }),
  );
});

test('neighbors share exactly one overlap, across ranges too', () => {
  checkPlans(segmentsByRange => {
    const segments = segmentsByRange.flat();
    segments.slice(1).forEach(({startFrame, frameCount}, index) => {
      const previousEnd =
        segments[index].startFrame + segments[index].frameCount;
      assert.equal(previousEnd - startFrame, OVERLAP_FRAME_COUNT);
      assert.ok(frameCount > OVERLAP_FRAME_COUNT);
    });
  });
});

test('every range has between one and nine segments', () => {
  checkPlans(segmentsByRange =>
    segmentsByRange.forEach(({length}) =>
      assert.ok(length >= 1 && length <= 9),
    ),
  );
});

test('refuses a recording far longer than its timestamps claim', () => {
  const [range] = planRanges(40_000);

  assert.throws(
    () => planRangeSegments(range, HOUR_FRAME_COUNT),
    UnreadableAudioError,
  );
});

test('refuses a recording with fewer segments than ranges', () => {
  const [range] = planRanges(3_600_000);

  assert.throws(
    () => planRangeSegments(range, SEGMENT_FRAME_COUNT),
    UnreadableAudioError,
  );
});
