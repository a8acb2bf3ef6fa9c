import {LEFT_ONLY, MONO} from './nodeFactory';

const ABSOLUTE_VALUE_CURVE = [1, 0, 1];

/**
 * Returns two mono Gains that carry |L| and |R| of `input`, divided by `maxLevel`.
 * A WaveShaper's domain ends at 1, so higher levels read as `maxLevel`.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function connectChannelLevels(nodes, input, maxLevel) {
  const levels = input
    .connect(nodes.createGain(1 / maxLevel))
    .connect(nodes.createShaper(ABSOLUTE_VALUE_CURVE))
    .connect(nodes.createGain());
  const left = levels.connect(nodes.createGain(1, LEFT_ONLY));
  // R = 2 × ((L + R) / 2 - L / 2)
  const right = levels.connect(nodes.createGain(2, MONO));
  left.connect(nodes.createGain(-0.5, MONO)).connect(right);
  return {left, right};
}
