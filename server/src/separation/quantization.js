import {INT16_FULL_SCALE} from '../audio/pcm.js';

const MIN_INT16 = -INT16_FULL_SCALE;
const MAX_INT16 = INT16_FULL_SCALE - 1;

function clampToInt16(value) {
  if (value < MIN_INT16) {
    return MIN_INT16;
  }
  return value > MAX_INT16 ? MAX_INT16 : value;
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

/** Math.round branches, which makes it several times slower on audio. */
const roundHalfUp = value => Math.floor(value + 0.5);

function roundSamples(samples, scale) {
  const rounded = new Int32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    rounded[index] = roundHalfUp(samples[index] * scale);
  }
  return rounded;
}

/** Returns `estimate` in 16 bits, and subtracts that from `remainder`. */
function quantizeEstimate(remainder, estimate, scale) {
  const length = Math.min(estimate.length, remainder.length);
  const stem = new Int16Array(remainder.length);
  for (let index = 0; index < length; index++) {
    stem[index] = clampToInt16(roundHalfUp(estimate[index] * scale));
    // Reads the stored value, which is 0 for a NaN estimate.
    remainder[index] -= stem[index];
  }
  return stem;
}

/** Returns `remainder` in 16 bits, and adds what does not fit to `stems`. */
function quantizeResidual(remainder, stems) {
  const residual = new Int16Array(remainder.length);
  for (let index = 0; index < remainder.length; index++) {
    const sample = clampToInt16(remainder[index]);
    residual[index] = sample;
    if (sample !== remainder[index]) {
      distributeExcess(stems, index, remainder[index] - sample);
    }
  }
  return residual;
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
  const remainder = roundSamples(source, scale);
  const stems = estimates.map(estimate =>
    quantizeEstimate(remainder, estimate, scale),
  );
  return [...stems, quantizeResidual(remainder, stems)];
}
