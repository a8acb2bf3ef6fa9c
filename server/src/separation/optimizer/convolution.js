/**
 * ONNX Runtime runs 2-D convolutions in a blocked layout with direct kernels,
 * and keeps that layout across element-wise operators. 1-D convolutions, Split
 * and Transpose all leave it, so the layers built here use none of them. Every
 * tensor is [1, channels, frequencies, steps]; the time branch has one
 * frequency.
 */
import {readMatrix, scaleOutputs, splitOutputs} from './affine.js';
import {readIntegers} from './graph.js';

/** Each branch has four encoders and four decoders, which resample by 4. */
export const LAYER_INDEXES = [0, 1, 2, 3];
export const LAYER_STRIDE = 4;

const FREQUENCY_AXIS = 2;

/**
 * @typedef {import('./affine.js').Affine & {attributes: object}} Convolution
 */

/** @returns {Convolution} The Conv node `nodeName` as a 2-D convolution. */
export function readConvolution(graph, nodeName) {
  const node = graph.getNode(nodeName);
  const readPair = name => [1, ...readIntegers(node, name)].slice(-2);
  const pads = readIntegers(node, 'pads');
  return {
    weights: readMatrix(graph, node.input[1]),
    bias: [...graph.readConstant(node.input[2]).data],
    attributes: {
      kernel_shape: readPair('kernel_shape'),
      strides: readPair('strides'),
      dilations: readPair('dilations'),
      pads: pads.length === 2 ? [0, pads[0], 0, pads[1]] : pads,
    },
  };
}

export function addConvolution(graph, input, {weights, bias, attributes}) {
  const [height, width] = attributes.kernel_shape;
  const dims = [weights.rows, weights.columns / height / width, height, width];
  return graph.addNode(
    'Conv',
    [
      input,
      graph.addConstant(new Float32Array(weights.to1DArray()), dims),
      graph.addConstant(new Float32Array(bias)),
    ],
    attributes,
  );
}

/**
 * Adds `convolution` and a gated linear unit, as one convolution for the values
 * and one for the gates. `outputScale` is folded into the first.
 */
export function addGatedConvolution(graph, input, convolution, outputScale) {
  const [values, gates] = splitOutputs(
    convolution,
    convolution.bias.length / 2,
  );
  const scaledValues = outputScale ? scaleOutputs(values, outputScale) : values;
  return graph.addNode('Mul', [
    addConvolution(graph, input, scaledValues),
    graph.addNode('Sigmoid', [addConvolution(graph, input, gates)]),
  ]);
}

/** Applies `addLayer` to a [1, channels, steps] tensor of the time branch. */
export function applyAs2d(graph, input, addLayer) {
  const axes = graph.addIntegers([FREQUENCY_AXIS]);
  const output = addLayer(graph.addNode('Unsqueeze', [input, axes]));
  return graph.addNode('Squeeze', [output, axes]);
}
