import {computeMean} from '../../analysis/statistics.js';
import {
  BIN_COUNT,
  FFT_SIZE,
  VALUES_PER_BIN,
  VALUES_PER_FRAME,
} from './spectrogram.js';

/** A partial is a local maximum of one frame's spectrum. */
export const PARTIALS_PER_FRAME = 32;
/** 65 Hz, the lowest string of a guitar in drop C. */
const MIN_PARTIAL_BIN = 6;
/** 6 kHz, above the range of a guitar speaker. */
const MAX_PARTIAL_BIN = 560;
/** Selection gains 3 dB per octave up to 2 kHz, so that low notes do not take every slot. */
const SELECTION_GAINS = Float32Array.from(
  {length: BIN_COUNT},
  (_, bin) => Math.min(bin, 186) ** 0.25,
);
/** A partial's influence on the mask, by distance in bins. */
const MASK_KERNEL = Float32Array.from(
  {length: 17},
  (_, distance) => 1 / (0.1 + distance ** 3),
);
/** Beyond this distance from every partial, the mask tends to the frame's mean. */
const MEAN_MASK_WEIGHT = MASK_KERNEL[8];

/**
 * Returns the fourth root of each bin's stereo power, a cheap compressive
 * scale that is finite in silence.
 *
 * @param {import('./spectrogram.js').Spectrogram} spectrogram
 * @returns {Float32Array[]} One row of BIN_COUNT levels per frame.
 */
export function computeLevels(spectrogram) {
  const levels = new Float32Array(spectrogram.length / VALUES_PER_BIN);
  for (let index = 0; index < levels.length; index++) {
    const start = index * VALUES_PER_BIN;
    const power =
      spectrogram[start] * spectrogram[start] +
      spectrogram[start + 1] * spectrogram[start + 1] +
      spectrogram[start + 2] * spectrogram[start + 2] +
      spectrogram[start + 3] * spectrogram[start + 3];
    levels[index] = Math.sqrt(Math.sqrt(power));
  }
  return Array.from(
    {length: spectrogram.length / VALUES_PER_FRAME},
    (_, frame) => levels.subarray(frame * BIN_COUNT, (frame + 1) * BIN_COUNT),
  );
}

/**
 * Returns the bins of a frame's strongest partials, strongest first. Unused
 * slots, as in silence, hold the lowest bin.
 *
 * @param {Float32Array} levels One row from `computeLevels`.
 * @returns {Int32Array} PARTIALS_PER_FRAME bins.
 */
export function findPartialBins(levels) {
  const bins = new Int32Array(PARTIALS_PER_FRAME).fill(MIN_PARTIAL_BIN);
  const scores = new Float32Array(PARTIALS_PER_FRAME);
  for (let bin = MIN_PARTIAL_BIN; bin <= MAX_PARTIAL_BIN; bin++) {
    const level = levels[bin];
    const score = level * SELECTION_GAINS[bin];
    let rank = PARTIALS_PER_FRAME - 1;
    if (
      score > scores[rank] &&
      level > levels[bin - 1] &&
      level >= levels[bin + 1]
    ) {
      for (; rank > 0 && score > scores[rank - 1]; rank--) {
        scores[rank] = scores[rank - 1];
        bins[rank] = bins[rank - 1];
      }
      scores[rank] = score;
      bins[rank] = bin;
    }
  }
  return bins;
}

/**
 * Interpolates the gains of one frame's partials to every bin.
 *
 * @param {Int32Array} bins
 * @param {Float32Array} gains One per entry of `bins`.
 * @returns {Float32Array} FFT_SIZE / 2 gains.
 */
export function interpolateMask(bins, gains) {
  const meanGain = computeMean(gains);
  const weights = new Float32Array(FFT_SIZE / 2).fill(MEAN_MASK_WEIGHT);
  const mask = new Float32Array(FFT_SIZE / 2).fill(MEAN_MASK_WEIGHT * meanGain);
  bins.forEach((center, index) => {
    const start = Math.max(0, center - MASK_KERNEL.length + 1);
    for (let bin = start; bin < center + MASK_KERNEL.length; bin++) {
      const weight = MASK_KERNEL[Math.abs(bin - center)];
      weights[bin] += weight;
      mask[bin] += weight * gains[index];
    }
  });
  for (let bin = 0; bin < mask.length; bin++) {
    mask[bin] /= weights[bin];
  }
  return mask;
}
