import {msToFrames} from './units';

// Slow enough not to click on a bass note, fast enough to feel immediate.
const GLIDE_MS = 20;
// The shortest ramp between two gains that are set almost together.
const MIN_RAMP_MS = 2;

/**
 * Ramps a Gain linearly, so that opposite ramps on equal signals sum to unity.
 *
 * @param {{from: number, to: number, startFrame: number, endFrame: number}} ramp
 */
export function scheduleRamp(nodes, node, {from, to, startFrame, endFrame}) {
  node.gain.setValueAtTime(from, nodes.toSeconds(startFrame));
  node.gain.linearRampToValueAtTime(to, nodes.toSeconds(endFrame));
}

/** Returns the frame at which a fader that is set now reaches its gain. */
export function getSettledFrame(nodes) {
  return nodes.getNextFrame() + msToFrames(GLIDE_MS, nodes.sampleRate);
}

/**
 * Creates a Gain whose first value applies at once and whose later values are
 * approached without a click.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function createFader(nodes, layout) {
  const node = nodes.createGain(0, layout);
  const minRampFrames = msToFrames(MIN_RAMP_MS, nodes.sampleRate);
  let targetGain = null;
  let endFrame = 0;

  /** During a drag, each ramp follows the last and shortens to keep up. */
  function glideTo(gain) {
    const startFrame = Math.max(nodes.getNextFrame(), endFrame);
    endFrame = Math.max(getSettledFrame(nodes), startFrame + minRampFrames);
    scheduleRamp(nodes, node, {
      from: targetGain,
      to: gain,
      startFrame,
      endFrame,
    });
  }

  function setGain(gain) {
    if (targetGain === null) {
      node.gain.setValueAtTime(gain, 0);
    } else if (gain !== targetGain) {
      glideTo(gain);
    }
    targetGain = gain;
  }

  return {node, setGain};
}
