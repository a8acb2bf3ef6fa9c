import {Tensor} from 'onnxruntime-node';
import {FeatureExtractor} from '../../src/separation/guitar/features.js';
import {
  buildNetworkInputs,
  CONTEXT_FRAME_COUNT,
  describeFrame,
} from '../../src/separation/guitar/networkInputs.js';
import {PARTIALS_PER_FRAME} from '../../src/separation/guitar/partials.js';
import {
  VALUES_PER_BIN,
  VALUES_PER_FRAME,
} from '../../src/separation/guitar/spectrogram.js';

/**
 * The network pools frames without regard to their order, so a sample of a
 * context teaches almost as much as all of it.
 */
const SAMPLED_FRAME_COUNT = 24;
export const EXAMPLE_ROW_COUNT = SAMPLED_FRAME_COUNT * PARTIALS_PER_FRAME;

/** Returns the gain in [0, 1] that brings a partial closest to the guitar. */
function computeIdealShare({guitar, mixture}, frame, bin) {
  const start = frame * VALUES_PER_FRAME + (bin - 1) * VALUES_PER_BIN;
  let correlation = 0;
  let power = 0;
  for (let index = start; index < start + 3 * VALUES_PER_BIN; index++) {
    correlation += guitar[index] * mixture[index];
    power += mixture[index] * mixture[index];
  }
  return Math.max(0, Math.min(1, correlation / (power + Number.MIN_VALUE)));
}

/** Returns the inputs of the gradient model for a result of `drawMixture`. */
export function drawExample(random, mix) {
  const extractor = new FeatureExtractor(mix.degraded);
  const frames = Array.from({length: SAMPLED_FRAME_COUNT}, (_, index) =>
    Math.floor(
      ((index + random.next()) * CONTEXT_FRAME_COUNT) / SAMPLED_FRAME_COUNT,
    ),
  );
  const descriptions = frames.map(frame => describeFrame(extractor, frame));
  const targets = frames.flatMap((frame, index) =>
    Array.from(descriptions[index].bins, bin =>
      computeIdealShare(mix, frame, bin),
    ),
  );
  const inputs = buildNetworkInputs(descriptions);
  return {
    ...inputs,
    lossWeights: inputs.weights,
    targets: new Tensor('float32', targets, [EXAMPLE_ROW_COUNT, 1]),
  };
}
