import {clamp} from '../../utils/clamp';
import {connectChannelLevels} from './channelLevels';
import {LIMITER_CEILING} from './limiter';
import {MONO} from './nodeFactory';

/**
 * @typedef {object} MeterLevels
 * @property {number} left A linear peak, where 1 is full scale.
 * @property {number} right
 * @property {boolean} isClipping Whether a peak is above the limiter's ceiling.
 */

/** @type {MeterLevels} */
export const SILENT_LEVELS = {left: 0, right: 0, isClipping: false};

const MAX_LEVEL = 4;
// About 170 ms, so that a peak is not missed when the display drops frames.
const HISTORY_FRAMES = 8192;
// Half a period of 47 Hz, so that the reading does not follow a bass wave.
const MIN_WINDOW_FRAMES = 512;

/**
 * @param {import('./nodeFactory').NodeFactory} nodes
 * @returns {() => MeterLevels} Reads the peaks of `input` since its last call.
 */
export function createMeter(nodes, input) {
  const {context} = nodes;
  // The native engine renders only nodes that lead to the destination.
  const sink = nodes.createGain(0, MONO);
  sink.connect(context.destination);

  // An Analyser mixes down to mono, so each channel needs its own.
  const levels = connectChannelLevels(nodes, input, MAX_LEVEL);
  const analysers = [levels.left, levels.right].map(level => {
    const analyser = context.createAnalyser();
    analyser.fftSize = HISTORY_FRAMES;
    level.connect(analyser).connect(sink);
    return analyser;
  });
  const history = new Float32Array(HISTORY_FRAMES);
  let lastReadFrame = 0;

  return function readLevels() {
    const frame = nodes.getCurrentFrame();
    const windowFrames = clamp(
      frame - lastReadFrame,
      MIN_WINDOW_FRAMES,
      HISTORY_FRAMES,
    );
    lastReadFrame = frame;
    const [left, right] = analysers.map(analyser => {
      analyser.getFloatTimeDomainData(history);
      // One native call in place of an interpreted loop over the samples.
      return MAX_LEVEL * Math.max.apply(null, history.subarray(-windowFrames));
    });
    return {left, right, isClipping: Math.max(left, right) > LIMITER_CEILING};
  };
}
