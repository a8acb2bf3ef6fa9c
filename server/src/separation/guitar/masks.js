import {InferenceSession} from 'onnxruntime-node';
import {FeatureExtractor} from './features.js';
import {
  buildNetworkInputs,
  CONTEXT_FRAME_COUNT,
  describeFrame,
} from './networkInputs.js';
import {interpolateMask, PARTIALS_PER_FRAME} from './partials.js';
import {BIN_COUNT, EPSILON} from './spectrogram.js';

/** In frames. Keeps a held note from fluttering between the two stems. */
const SMOOTHING_RADIUS = 3;

/** Returns evenly spaced contexts that cover all frames and overlap by a sixth or more. */
function planContextStarts(frameCount) {
  const lastStart = Math.max(0, frameCount - CONTEXT_FRAME_COUNT);
  const stepCount = Math.ceil(lastStart / ((5 / 6) * CONTEXT_FRAME_COUNT));
  const starts = Array.from({length: stepCount}, (_, index) =>
    Math.round((index * lastStart) / stepCount),
  );
  return [...starts, lastStart];
}

/** Returns the guitar's share of each frame's partials, crossfaded between contexts. */
async function estimateShares(session, frames) {
  const sums = frames.map(() => new Float32Array(PARTIALS_PER_FRAME));
  const totalWeights = new Float32Array(frames.length);
  for (const start of planContextStarts(frames.length)) {
    const context = frames.slice(start, start + CONTEXT_FRAME_COUNT);
    const {shares} = await session.run(buildNetworkInputs(context));
    const {data} = shares;
    for (let index = 0; index < context.length; index++) {
      const weight = Math.min(index + 1, context.length - index);
      totalWeights[start + index] += weight;
      for (let partial = 0; partial < PARTIALS_PER_FRAME; partial++) {
        sums[start + index][partial] +=
          weight * data[index * PARTIALS_PER_FRAME + partial];
      }
    }
  }
  return sums.map((row, frame) => row.map(sum => sum / totalWeights[frame]));
}

/** Averages each partial's share with those of the same note in nearby frames. */
function smoothShares(frames, shares, frame) {
  const sums = new Float64Array(BIN_COUNT);
  const totalWeights = new Float64Array(BIN_COUNT);
  const first = Math.max(0, frame - SMOOTHING_RADIUS);
  const last = Math.min(frames.length - 1, frame + SMOOTHING_RADIUS);
  for (let neighbor = first; neighbor <= last; neighbor++) {
    const {bins, weights} = frames[neighbor];
    const taper = SMOOTHING_RADIUS + 1 - Math.abs(neighbor - frame);
    bins.forEach((center, partial) => {
      for (let bin = center - 1; bin <= center + 1; bin++) {
        sums[bin] += taper * weights[partial] * shares[neighbor][partial];
        totalWeights[bin] += taper * weights[partial];
      }
    });
  }
  return Float32Array.from(
    frames[frame].bins,
    bin => sums[bin] / (totalWeights[bin] + EPSILON),
  );
}

/**
 * Loads a model on one thread, because its callers run one process per core.
 *
 * @param {string | Uint8Array} model The path or bytes of an ONNX file.
 */
export function loadNetwork(model) {
  return InferenceSession.create(model, {intraOpNumThreads: 1});
}

/**
 * @param {InferenceSession} session The guitar network.
 * @param {import('./spectrogram.js').Spectrogram} spectrogram
 * @returns {Promise<Float32Array[]>} For each frame, the guitar's share of each bin.
 */
export async function estimateMasks(session, spectrogram) {
  const extractor = new FeatureExtractor(spectrogram);
  const frames = extractor.levels.map((_, frame) =>
    describeFrame(extractor, frame),
  );
  const shares = await estimateShares(session, frames);
  return frames.map(({bins}, frame) =>
    interpolateMask(bins, smoothShares(frames, shares, frame)),
  );
}
