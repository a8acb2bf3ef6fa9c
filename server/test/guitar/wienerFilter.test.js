import {test} from 'node:test';
import {
  BIN_COUNT,
  VALUES_PER_BIN,
  VALUES_PER_FRAME,
} from '../../src/separation/guitar/spectrogram.js';
import {designWienerFilter} from '../../src/separation/guitar/wienerFilter.js';
import {assertSimilar} from '../support/audio.js';

/**
 * Filters one frame whose three bins hold the guitar, the rest and their sum,
 * and returns the estimate for the sum. Amplitudes are `[left, right]`.
 */
function filterSharedBin(guitar, rest) {
  const sum = [guitar[0] + rest[0], guitar[1] + rest[1]];
  const spectrogram = new Float32Array(VALUES_PER_FRAME);
  // The unshared bins are louder, so that they set the stereo images.
  spectrogram.set([10 * guitar[0], 0, 10 * guitar[1], 0], 0);
  spectrogram.set([10 * rest[0], 0, 10 * rest[1], 0], VALUES_PER_BIN);
  spectrogram.set([sum[0], 0, sum[1], 0], 2 * VALUES_PER_BIN);
  const mask = new Float32Array(BIN_COUNT);
  mask.set([1, 0, 0.5]);

  const [gains] = designWienerFilter(spectrogram, [mask]);
  return gains.map(
    ([fromLeft, fromRight]) => fromLeft[2] * sum[0] + fromRight[2] * sum[1],
  );
}

test('cancels a source at the same frequency and another position', () => {
  assertSimilar(filterSharedBin([1, 0.2], [0.3, 1]), [1, 0.2], 25);
});

test('equals the mask in mono', () => {
  assertSimilar(filterSharedBin([1, 1], [2, 2]), [1.5, 1.5], 100);
});
