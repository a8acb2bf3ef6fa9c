// A mask scales both channels alike. A multichannel Wiener filter also cancels
// an instrument that shares a frequency with the guitar but not its position.
import {CONTEXT_FRAME_COUNT} from './networkInputs.js';
import {
  BIN_COUNT,
  EPSILON,
  VALUES_PER_BIN,
  VALUES_PER_FRAME,
} from './spectrogram.js';

/** Added to each diagonal, which bounds the gain when two positions are close. */
const REGULARIZATION = 0.02;

/**
 * @typedef {{left: number, right: number, cross: number}} Covariance A
 *   symmetric 2 x 2 matrix: each channel's power, and their correlation.
 */

/** Returns the covariance of one frame of `spectrogram` after `mask`. */
function measureCovariance(spectrogram, frame, mask) {
  let left = 0;
  let right = 0;
  let cross = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const start = frame * VALUES_PER_FRAME + bin * VALUES_PER_BIN;
    for (let index = start; index < start + 2; index++) {
      const leftValue = mask[bin] * spectrogram[index];
      const rightValue = mask[bin] * spectrogram[index + 2];
      left += leftValue * leftValue;
      right += rightValue * rightValue;
      cross += leftValue * rightValue;
    }
  }
  return {left, right, cross};
}

/** Returns a source's stereo image over the context around `frame`, at unit power. */
function averageCovariances(covariances, frame) {
  const radius = CONTEXT_FRAME_COUNT / 2;
  const sum = {left: 0, right: 0, cross: 0};
  for (const covariance of covariances.slice(
    Math.max(0, frame - radius),
    frame + radius,
  )) {
    sum.left += covariance.left;
    sum.right += covariance.right;
    sum.cross += covariance.cross;
  }
  const power = sum.left + sum.right + EPSILON;
  return {
    left: sum.left / power + REGULARIZATION,
    right: sum.right / power + REGULARIZATION,
    cross: sum.cross / power,
  };
}

/** Multiplies the guitar's covariance by the inverse of the mixture's, for each bin. */
function solveGains(mask, guitar, rest) {
  const gains = [0, 1].map(() => [mask.slice(), mask.slice()]);
  const [[leftToLeft, rightToLeft], [leftToRight, rightToRight]] = gains;
  for (let bin = 0; bin < mask.length; bin++) {
    const share = mask[bin];
    const left = share * guitar.left + (1 - share) * rest.left;
    const right = share * guitar.right + (1 - share) * rest.right;
    const cross = share * guitar.cross + (1 - share) * rest.cross;
    const scale = 1 / (left * right - cross * cross);
    leftToLeft[bin] *= scale * (guitar.left * right - guitar.cross * cross);
    rightToLeft[bin] *= scale * (guitar.cross * left - guitar.left * cross);
    leftToRight[bin] *= scale * (guitar.cross * right - guitar.right * cross);
    rightToRight[bin] *= scale * (guitar.right * left - guitar.cross * cross);
  }
  return gains;
}

function invertMask(mask) {
  const inverse = new Float32Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    inverse[bin] = 1 - mask[bin];
  }
  return inverse;
}

/**
 * @param {import('./spectrogram.js').Spectrogram} spectrogram
 * @param {Float32Array[]} masks The guitar's share of each frame and bin.
 * @returns {Float32Array[][][]} Gains by frame, output channel, input channel and bin.
 */
export function designWienerFilter(spectrogram, masks) {
  const guitar = masks.map((mask, frame) =>
    measureCovariance(spectrogram, frame, mask),
  );
  const rest = masks.map((mask, frame) =>
    measureCovariance(spectrogram, frame, invertMask(mask)),
  );
  return masks.map((mask, frame) =>
    solveGains(
      mask,
      averageCovariances(guitar, frame),
      averageCovariances(rest, frame),
    ),
  );
}
