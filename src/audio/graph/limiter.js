// The native engine has no DynamicsCompressor, and its worklets allocate on every
// block, so the limiter is built from ordinary nodes.
import {connectChannelLevels} from './channelLevels';
import {MONO} from './nodeFactory';
import {dbToGain} from './units';

export const LIMITER_CEILING = dbToGain(-0.3);

const ATTACK_STAGE_COUNT = 7;
/** The look-ahead: the output lags the input by this many frames. */
export const LIMITER_LATENCY_FRAMES = 2 ** ATTACK_STAGE_COUNT - 1;
// 1,024 frames span half a period of 24 Hz, so the gain does not follow a bass wave.
const HOLD_STAGE_COUNT = 10;
const RELEASE_MS = 80;

// Input up to 30 dB above the ceiling is limited; beyond that it is also clipped.
const MAX_OVERLOAD = 32;
// A multiple of MAX_OVERLOAD, which puts the knee exactly on a point.
const CURVE_HALF_LENGTH = 2048;

/** Maps the detector's level to the gain reduction that restores the ceiling. */
const REDUCTION_CURVE = Array.from(
  {length: 2 * CURVE_HALF_LENGTH + 1},
  (_, index) => {
    const overload = (index / CURVE_HALF_LENGTH - 1) * MAX_OVERLOAD;
    return overload > 1 ? 1 - 1 / overload : 0;
  },
);
const POSITIVE_PART_CURVE = [0, 0, 1];

/** max(first, second) = first + max(0, second - first). Overwrites `second`. */
function connectMaximum(nodes, first, second) {
  const excess = second.connect(nodes.createShaper(POSITIVE_PART_CURVE));
  first.connect(nodes.createGain(-1, MONO)).connect(excess);
  return excess.connect(first.connect(nodes.createGain(1, MONO)));
}

function connectAverage(nodes, first, second) {
  return second.connect(first.connect(nodes.createGain(0.5, MONO)));
}

/** Combines the last 2^stageCount frames of `input`, doubling at each stage. */
function connectSlidingWindow(nodes, input, stageCount, connectPair) {
  let output = input;
  for (let stage = 0; stage < stageCount; stage++) {
    const delayed = output.connect(nodes.createDelay(2 ** stage, MONO));
    output = connectPair(nodes, output, delayed);
  }
  return output;
}

function connectGainReduction(nodes, input) {
  const maxLevel = MAX_OVERLOAD * LIMITER_CEILING;
  const {left, right} = connectChannelLevels(nodes, input, maxLevel);
  const required = connectMaximum(nodes, left, right)
    .connect(nodes.createShaper(REDUCTION_CURVE))
    .connect(nodes.createGain(1, MONO));
  const held = connectSlidingWindow(
    nodes,
    required,
    HOLD_STAGE_COUNT,
    connectMaximum,
  );
  const decaying = held
    .connect(nodes.createGain(1, MONO))
    .connect(nodes.createOnePole(RELEASE_MS));
  return connectSlidingWindow(
    nodes,
    connectMaximum(nodes, held, decaying),
    ATTACK_STAGE_COUNT,
    connectAverage,
  );
}

/**
 * Builds a stereo-linked look-ahead limiter in front of `output`. No sample of
 * its output exceeds `LIMITER_CEILING`.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 * @returns {object} The node to connect signals to.
 */
export function createLimiter(nodes, output) {
  const input = nodes.createBus().node;
  const amplifier = nodes.createGain();
  connectGainReduction(nodes, input)
    .connect(nodes.createGain(-1, MONO))
    .connect(amplifier.gain);
  input
    .connect(nodes.createDelay(LIMITER_LATENCY_FRAMES))
    .connect(amplifier)
    .connect(nodes.createGain(1 / LIMITER_CEILING))
    .connect(nodes.createShaper([-LIMITER_CEILING, 0, LIMITER_CEILING]))
    .connect(output);
  return input;
}
