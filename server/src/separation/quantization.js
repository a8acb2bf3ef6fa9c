import {INT16_FULL_SCALE} from '../audio/pcm.js';

function clampToInt16(value) {
  return Math.max(-INT16_FULL_SCALE, Math.min(INT16_FULL_SCALE - 1, value));
}

/** Adds `excess` to sample `index`, in the stems with the most headroom. */
function distributeExcess(stems, index, excess) {
  const stemsByHeadroom = stems.toSorted(
    (first, second) => Math.sign(excess) * (first[index] - second[index]),
  );
  let remaining = excess;
  for (const stem of stemsByHeadroom) {
    const sample = stem[index] + remaining;
    stem[index] = clampToInt16(sample);
    remaining = sample - stem[index];
  }
}

/**
 * Rounds a block of stems to 16 bits so that they sum exactly to the rounded
 * source. Where a stem would pass full scale, the excess of that sample moves
 * to the other stems; no stem is rescaled.
 *
 * @param {Float32Array} source
 * @param {Float32Array[]} estimates Cut or zero-padded to the source's length,
 *   from which resampling can leave them a few frames apart.
 * @param {number} gain Applied to the source and every stem alike.
 * @returns {Int16Array[]} The estimates, then the residual.
 */
export function quantizeStems(source, estimates, gain) {
  const scale = gain * INT16_FULL_SCALE;
  const remainder = new Int32Array(source.length);
  for (let index = 0; index < source.length; index++) {
    remainder[index] = Math.floor(source[index] * scale + 0.5);
  }

  const stems = estimates.map(estimate => {
    const stem = new Int16Array(source.length);
    const length = Math.min(source.length, estimate.length);
    for (let index = 0; index < length; index++) {
      stem[index] = clampToInt16(Math.floor(estimate[index] * scale + 0.5));
      remainder[index] -= stem[index];
    }
    return stem;
  });

  const residual = new Int16Array(source.length);
  for (let index = 0; index < source.length; index++) {
    residual[index] = clampToInt16(remainder[index]);
    if (residual[index] !== remainder[index]) {
      distributeExcess(stems, index, remainder[index] - residual[index]);
    }
  }
  return [...stems, residual];
}
