import {Tensor} from 'onnxruntime-node';
import {computeSum} from '../../analysis/statistics.js';
import {FEATURE_COUNT} from './features.js';
import {findPartialBins, PARTIALS_PER_FRAME} from './partials.js';

/** The network sees 8 s at once. */
export const CONTEXT_FRAME_COUNT = 172;
/** Steps of 0.1 from left to right. */
const PAN_POSITION_COUNT = 21;
/** Compresses power, so that quiet partials still count. Levels are its fourth root. */
const WEIGHT_EXPONENT = 4 * 0.6;
const MAX_HARMONIC = 8;
/** 14 cents. */
const HARMONIC_TOLERANCE = 0.008;

/** Each input is a matrix with one row per partial and this many columns. */
export const INPUT_WIDTHS = {
  features: FEATURE_COUNT,
  panPositions: PAN_POSITION_COUNT,
  harmonics: PARTIALS_PER_FRAME,
  weights: 1,
};

/** Marks each pair of partials where one frequency is a multiple of the other. */
function markHarmonics(frequencies, harmonics) {
  for (let low = 0; low < PARTIALS_PER_FRAME; low++) {
    for (let high = 0; high < PARTIALS_PER_FRAME; high++) {
      const ratio = frequencies[high] / frequencies[low];
      const harmonic = Math.floor(ratio + 0.5);
      const isClose = Math.abs(ratio - harmonic) < HARMONIC_TOLERANCE * ratio;
      if (isClose && harmonic > 1 && harmonic <= MAX_HARMONIC) {
        harmonics[low * PARTIALS_PER_FRAME + high] = 1;
        harmonics[high * PARTIALS_PER_FRAME + low] = 1;
      }
    }
  }
}

/** Shares a partial between the two positions nearest to `pan`. */
function markPanPosition(pan, panPositions, row) {
  const position = ((pan + 1) / 2) * (PAN_POSITION_COUNT - 1);
  const left = Math.min(Math.floor(position), PAN_POSITION_COUNT - 2);
  panPositions[row * PAN_POSITION_COUNT + left] = left + 1 - position;
  panPositions[row * PAN_POSITION_COUNT + left + 1] = position - left;
}

/**
 * @typedef {object} FrameDescription One frame's rows of each network input,
 *   and the `bins` of its partials.
 */

/**
 * @param {import('./features.js').FeatureExtractor} extractor
 * @param {number} frame
 * @returns {FrameDescription}
 */
export function describeFrame(extractor, frame) {
  const levels = extractor.levels[frame];
  const bins = findPartialBins(levels);
  const [features, panPositions, harmonics, weights] = Object.values(
    INPUT_WIDTHS,
  ).map(width => new Float32Array(PARTIALS_PER_FRAME * width));
  const frequencies = [];
  bins.forEach((bin, row) => {
    features.set(extractor.extractFeatures(frame, bin), row * FEATURE_COUNT);
    markPanPosition(extractor.measurePan(frame, bin), panPositions, row);
    weights[row] = levels[bin] ** WEIGHT_EXPONENT;
    frequencies.push(extractor.measureFrequency(frame, bin));
  });
  markHarmonics(frequencies, harmonics);
  return {bins, features, panPositions, harmonics, weights};
}

/**
 * Stacks the frames of one context, with `weights` scaled to sum to 1.
 *
 * @param {FrameDescription[]} frames
 * @returns {Record<string, Tensor>}
 */
export function buildNetworkInputs(frames) {
  const rowCount = frames.length * PARTIALS_PER_FRAME;
  const inputs = {};
  for (const [name, width] of Object.entries(INPUT_WIDTHS)) {
    const data = new Float32Array(rowCount * width);
    frames.forEach((frame, index) =>
      data.set(frame[name], index * PARTIALS_PER_FRAME * width),
    );
    inputs[name] = new Tensor(data, [rowCount, width]);
  }
  const weights = inputs.weights.data;
  const totalWeight = computeSum(weights);
  if (totalWeight > 0) {
    weights.set(weights.map(weight => weight / totalWeight));
  }
  return inputs;
}
