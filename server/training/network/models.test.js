import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Tensor} from 'onnxruntime-node';
import {loadNetwork} from '../../src/separation/guitar/masks.js';
import {CLIP_LENGTH} from '../data/clips.js';
import {drawExample, EXAMPLE_ROW_COUNT} from '../data/examples.js';
import {addScaled} from '../data/signal.js';
import {Random} from '../random.js';
import {
  encodeGradientModel,
  encodeInferenceModel,
  initializeParameters,
  nameItems,
} from './models.js';

const STEP_SIZE = 0.002;

const random = new Random('test');
const guitar = random.drawNoise(CLIP_LENGTH);
const mixture = addScaled(random.drawNoise(CLIP_LENGTH), guitar, 1);
const example = drawExample(random, {guitar, mixture, degraded: mixture});
const parameters = initializeParameters(random).map(
  ({data, dims}) => new Tensor(data, dims),
);
const session = await loadNetwork(encodeGradientModel(EXAMPLE_ROW_COUNT));
const runGradientModel = tensors =>
  session.run({...example, ...nameItems('parameter', tensors)});
const outputs = await runGradientModel(parameters);

/** Returns the cross-entropy after adding `factor` times its gradient to one parameter. */
async function measureLoss(index, factor) {
  const {data, dims} = parameters[index];
  const shifted = addScaled(
    data.slice(),
    outputs[`gradient${index}`].data,
    factor,
  );
  const {shares} = await runGradientModel(
    parameters.with(index, new Tensor(shifted, dims)),
  );
  return shares.data.reduce((loss, share, row) => {
    const target = example.targets.data[row];
    const likelihood =
      target * Math.log(share) + (1 - target) * Math.log(1 - share);
    return loss - example.lossWeights.data[row] * likelihood;
  }, 0);
}

test('each gradient matches a central difference', async () => {
  for (const index of parameters.keys()) {
    const norm = Math.hypot(...outputs[`gradient${index}`].data);
    const difference =
      (await measureLoss(index, STEP_SIZE / norm)) -
      (await measureLoss(index, -STEP_SIZE / norm));
    const slope = difference / (2 * STEP_SIZE);

    assert.ok(
      Math.abs(slope / norm - 1) < 0.05,
      `parameter${index}: slope=${slope}, norm=${norm}`,
    );
  }
});

test('the exported model computes what was trained', async () => {
  const exported = await loadNetwork(encodeInferenceModel(parameters));

  const {shares} = await exported.run(example);

  assert.ok(
    shares.data.every(
      (share, row) => Math.abs(share - outputs.shares.data[row]) < 1e-5,
    ),
  );
});
