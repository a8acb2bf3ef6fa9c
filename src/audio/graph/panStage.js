import {createFader} from './automation';
import {DISCRETE_STEREO, LEFT_ONLY, MONO} from './nodeFactory';
import {getEqualPowerGains} from './units';

/**
 * Equal-power pan. A stereo input is first blended toward mono by the pan's
 * distance from the center, so that a hard pan loses neither channel.
 * StereoPannerNode is not used because it follows another law for stereo input.
 *
 * @returns {import('./trackStrip').Stage}
 */
export function createPanStage(nodes, input) {
  const stereoShare = createFader(nodes);
  const monoShare = createFader(nodes, MONO);
  const blend = nodes.createGain();
  input.connect(stereoShare.node).connect(blend);
  input.connect(monoShare.node).connect(blend);

  // Both channels get the right gain; the left one then gets the difference.
  const bothChannels = createFader(nodes);
  const leftDifference = createFader(nodes, LEFT_ONLY);
  const output = nodes.createGain(1, DISCRETE_STEREO);
  blend.connect(bothChannels.node).connect(output);
  blend.connect(leftDifference.node).connect(output);

  function update({pan}) {
    const [leftGain, rightGain] = getEqualPowerGains((pan + 100) / 200);
    monoShare.setGain(Math.abs(pan) / 100);
    stereoShare.setGain(1 - Math.abs(pan) / 100);
    bothChannels.setGain(rightGain);
    leftDifference.setGain(leftGain - rightGain);
  }

  return {output, update};
}
