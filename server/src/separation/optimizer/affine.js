import {Matrix} from 'ml-matrix';

/**
 * @typedef {object} Affine The parameters of a linear layer or a convolution.
 *   The functions below keep any further properties.
 * @property {Matrix} weights One row per output channel.
 * @property {number[]} bias
 */

/** Reads a constant as a matrix with one row per index of its first axis. */
export function readMatrix(graph, name) {
  const {data, dims} = graph.readConstant(name);
  return Matrix.from1DArray(dims[0], data.length / dims[0], data);
}

/** Reads the constant operand of the element-wise node `nodeName`. */
export function readOperand(graph, nodeName) {
  const {input} = graph.getNode(nodeName);
  const name = input.find(operand => graph.hasConstant(operand));
  return [...graph.readConstant(name).data];
}

/** @returns {Affine[]} Consecutive groups of `rowCount` output channels. */
export function splitOutputs(affine, rowCount) {
  return Array.from({length: affine.bias.length / rowCount}, (_, index) => {
    const start = index * rowCount;
    const end = start + rowCount;
    const lastColumn = affine.weights.columns - 1;
    return {
      ...affine,
      weights: affine.weights.subMatrix(start, end - 1, 0, lastColumn),
      bias: affine.bias.slice(start, end),
    };
  });
}

/** @returns {Affine} With each output channel multiplied by its factor. */
export function scaleOutputs(affine, factors) {
  return {
    ...affine,
    weights: affine.weights.clone().mulColumnVector(factors),
    bias: affine.bias.map((value, index) => value * factors[index]),
  };
}
