// Runs in a worker thread, with its own seed and replay buffer.
import {Tensor} from 'onnxruntime-node';
import {loadNetwork} from '../src/separation/guitar/masks.js';
import {listClips} from './data/clips.js';
import {drawExample, EXAMPLE_ROW_COUNT} from './data/examples.js';
import {drawMixture} from './data/mixtures.js';
import {addScaled} from './data/signal.js';
import {encodeGradientModel, nameItems} from './network/models.js';
import {Random} from './random.js';

const BATCH_SIZE = 6;
/** Mixing an example costs as much as its gradient, so each is used about three times. */
const NEW_EXAMPLES_PER_BATCH = 2;
const REPLAY_CAPACITY = 250;

const session = await loadNetwork(encodeGradientModel(EXAMPLE_ROW_COUNT));
const replayBuffer = [];
let clipPaths;

function drawBatch(random) {
  for (let index = 0; index < NEW_EXAMPLES_PER_BATCH; index++) {
    replayBuffer.unshift(drawExample(random, drawMixture(random, clipPaths)));
  }
  replayBuffer.splice(REPLAY_CAPACITY);
  return Array.from({length: BATCH_SIZE}, () => random.drawItem(replayBuffer));
}

function measureSquaredError(shares, targets, weights) {
  return shares.reduce(
    (sum, share, row) => sum + weights[row] * (share - targets[row]) ** 2,
    0,
  );
}

/**
 * @param {object} task
 * @param {{data: Float32Array, dims: number[]}[]} task.parameters
 * @returns {Promise<{gradients: Float32Array[], squaredError: number}>} Means over one batch.
 */
export default async function computeGradients({
  parameters,
  clipDirectory,
  seed,
}) {
  clipPaths ??= listClips(clipDirectory, 'training');
  const parameterInputs = nameItems(
    'parameter',
    parameters.map(({data, dims}) => new Tensor(data, dims)),
  );
  const gradients = parameters.map(({data}) => new Float32Array(data.length));
  let squaredError = 0;
  for (const example of drawBatch(new Random(seed))) {
    const outputs = await session.run({...example, ...parameterInputs});
    gradients.forEach((gradient, index) =>
      addScaled(gradient, outputs[`gradient${index}`].data, 1 / BATCH_SIZE),
    );
    squaredError +=
      measureSquaredError(
        outputs.shares.data,
        example.targets.data,
        example.weights.data,
      ) / BATCH_SIZE;
  }
  return {gradients, squaredError};
}
