import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {collectBlocks} from '../../src/audio/pcm.js';
import {joinSpans} from '../../src/separation/overlapAdd.js';
import {planRangeSegments} from '../../src/separation/ranges.js';
import {
  OVERLAP_FRAME_COUNT,
  SEGMENT_FRAME_COUNT,
} from '../../src/separation/segments.js';
import {measureLargestStep} from '../support/audio.js';

test('restores a signal of any length from its segments', async () => {
  const frameCounts = fc.integer({min: 1, max: 3 * SEGMENT_FRAME_COUNT});
  await fc.assert(
    fc.asyncProperty(frameCounts, async totalFrameCount => {
      const signal = new Float32Array(2 * totalFrameCount).map(
        (_, index) => index,
      );
      const spans = planRangeSegments(
        {index: 0, count: 1},
        totalFrameCount,
      ).map(({startFrame, frameCount}) =>
        signal.slice(2 * startFrame, 2 * (startFrame + frameCount)),
      );

      assert.deepEqual(await collectBlocks(joinSpans(spans)), signal);
    }),
    {
      seed: 1,
      numRuns: 20,
      examples: [[SEGMENT_FRAME_COUNT], [SEGMENT_FRAME_COUNT + 1]],
    },
  );
});

test('spreads a disagreement between neighbors over the whole overlap', async () => {
  const spans = [0, 1].map(value =>
    new Float32Array(2 * SEGMENT_FRAME_COUNT).fill(value),
  );

  const joined = await collectBlocks(joinSpans(spans));

  assert.ok(measureLargestStep(joined) < 1.01 / OVERLAP_FRAME_COUNT);
});
