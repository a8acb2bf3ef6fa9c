import {buildLogits} from './architecture.js';
import {DYNAMIC, encodeModel} from './graph.js';
import {
  applySigmoid,
  backpropagate,
  createConstant,
  createInput,
  multiply,
  subtract,
} from './operators.js';

/** Returns `{prefix0: items[0], prefix1: items[1], ...}`. */
export const nameItems = (prefix, items) =>
  Object.fromEntries(items.map((item, index) => [`${prefix}${index}`, item]));

/** @returns {{data: Float32Array, dims: number[]}[]} */
export function initializeParameters(random) {
  const parameters = [];
  buildLogits((shape, deviation) => {
    const data = random
      .drawNoise(shape[0] * shape[1])
      .map(value => value * Math.sqrt(3) * deviation);
    parameters.push({data, dims: shape});
    return createConstant(data, shape);
  }, DYNAMIC);
  return parameters;
}

/** Returns the ONNX file that the server runs, with `parameters` embedded. */
export function encodeInferenceModel(parameters) {
  let index = 0;
  const logits = buildLogits(
    shape => createConstant(parameters[index++].data, shape),
    DYNAMIC,
  );
  return encodeModel({shares: applySigmoid(logits)});
}

/**
 * Returns an ONNX file that takes one example and each `parameter<index>`, and
 * yields `shares` and each `gradient<index>` of the weighted cross-entropy.
 */
export function encodeGradientModel(rowCount) {
  const parameters = [];
  const logits = buildLogits(shape => {
    parameters.push(createInput(`parameter${parameters.length}`, shape));
    return parameters.at(-1);
  }, rowCount);
  const shares = applySigmoid(logits);
  const errors = subtract(shares, createInput('targets', logits.shape));
  const gradients = backpropagate(
    logits,
    multiply(errors, createInput('lossWeights', logits.shape)),
  );
  return encodeModel({
    shares,
    ...nameItems(
      'gradient',
      parameters.map(parameter => gradients.get(parameter)),
    ),
  });
}
