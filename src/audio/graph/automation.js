import {msToFrames} from './units';

/** The time a fader takes to reach a new gain. */
export const GLIDE_MS = 48;
// After eight time constants, the remaining step is below -69 dB.
const GLIDE_TIME_CONSTANT_SECONDS = GLIDE_MS / 8 / 1000;

/**
 * Creates a Gain whose first value applies at once and whose later values are
 * approached without a click.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function createFader(nodes, layout) {
  const node = nodes.createGain(0, layout);
  let targetGain = null;

  function glideTo(gain) {
    const startTime = nodes.toSeconds(nodes.getNextFrame());
    // A native parameter drops events once 64 are pending.
    node.gain.cancelScheduledValues(startTime);
    node.gain.setTargetAtTime(gain, startTime, GLIDE_TIME_CONSTANT_SECONDS);
    // Without an end, the engine would evaluate the exponential forever.
    node.gain.setValueAtTime(gain, startTime + GLIDE_MS / 1000);
  }

  function setGain(gain) {
    if (targetGain === null) {
      node.gain.value = gain;
    } else if (gain !== targetGain) {
      glideTo(gain);
    }
    targetGain = gain;
  }

  return {node, setGain};
}

/** Returns the frame by which every fader set so far has reached its gain. */
export function getSettledFrame(nodes) {
  return nodes.getNextFrame() + msToFrames(GLIDE_MS, nodes.sampleRate);
}

/**
 * Ramps a Gain linearly, so that opposite ramps on equal signals sum to unity.
 *
 * @param {{from: number, to: number, startFrame: number, endFrame: number}} ramp
 */
export function scheduleRamp(nodes, node, {from, to, startFrame, endFrame}) {
  node.gain.setValueAtTime(from, nodes.toSeconds(startFrame));
  node.gain.linearRampToValueAtTime(to, nodes.toSeconds(endFrame));
}
