// onnxruntime-node has the fastest matrix product that JavaScript can reach,
// but no training. These operators build the backward pass as ordinary nodes.
import {sortTopologically} from './graph.js';

export const createInput = (name, shape) => ({name, shape});

export const createConstant = (data, shape) => ({data, shape});

export const createScalar = number =>
  createConstant(Float32Array.of(number), [1, 1]);

const createIntegers = numbers =>
  createConstant(BigInt64Array.from(numbers, BigInt), [numbers.length]);

/** The result has the first operand's shape unless `options` gives another. */
function applyOperator(opType, operands, options) {
  return {opType, operands, shape: operands[0].shape, ...options};
}

/** Sums the axes along which `shape` has size 1. Not differentiable. */
export function sumToShape(value, shape) {
  const axes = [...shape.keys()].filter(
    axis => shape[axis] === 1 && value.shape[axis] !== 1,
  );
  return axes.length > 0
    ? applyOperator('ReduceSum', [value, createIntegers(axes)], {shape})
    : value;
}

/** `right` is broadcast to the shape of `left`, as in `multiply` and `divide`. */
export function add(left, right) {
  return applyOperator('Add', [left, right], {
    differentiate: gradient => [gradient, sumToShape(gradient, right.shape)],
  });
}

export function multiply(left, right) {
  return applyOperator('Mul', [left, right], {
    differentiate: gradient => [
      multiply(gradient, right),
      sumToShape(multiply(gradient, left), right.shape),
    ],
  });
}

export const scale = (value, factor) => multiply(value, createScalar(factor));

export function divide(left, right) {
  const quotient = applyOperator('Div', [left, right], {
    differentiate: gradient => {
      const leftGradient = divide(gradient, right);
      return [
        leftGradient,
        scale(sumToShape(multiply(leftGradient, quotient), right.shape), -1),
      ];
    },
  });
  return quotient;
}

/** Swaps the last two axes. */
export function transpose(value) {
  const permutation = value.shape.length === 2 ? [1, 0] : [0, 2, 1];
  return applyOperator('Transpose', [value], {
    permutation,
    shape: permutation.map(axis => value.shape[axis]),
    differentiate: gradient => [transpose(gradient)],
  });
}

export function multiplyMatrices(left, right) {
  return applyOperator('MatMul', [left, right], {
    shape: left.shape.with(-1, right.shape.at(-1)),
    differentiate: gradient => [
      multiplyMatrices(gradient, transpose(right)),
      multiplyMatrices(transpose(left), gradient),
    ],
  });
}

export function reshape(value, shape) {
  return applyOperator('Reshape', [value, createIntegers(shape)], {
    shape,
    differentiate: gradient => [reshape(gradient, value.shape)],
  });
}

/** Not differentiable. */
export const subtract = (left, right) => applyOperator('Sub', [left, right]);

/** Not differentiable. */
export const applySigmoid = value => applyOperator('Sigmoid', [value]);

/** Not differentiable. */
export const applySquareRoot = value => applyOperator('Sqrt', [value]);

export function applyRelu(value) {
  const output = applyOperator('Relu', [value], {
    differentiate: gradient => [
      multiply(gradient, applyOperator('Sign', [output])),
    ],
  });
  return output;
}

/** Normalizes the last axis. */
export function applySoftmax(value) {
  const output = applyOperator('Softmax', [value], {
    differentiate: gradient => {
      const mean = sumToShape(
        multiply(gradient, output),
        value.shape.with(-1, 1),
      );
      return [multiply(subtract(gradient, mean), output)];
    },
  });
  return output;
}

/**
 * Reverse-mode differentiation.
 *
 * @returns {Map<Value, Value>} The gradient of each value that `output` depends on.
 */
export function backpropagate(output, outputGradient) {
  const gradients = new Map([[output, outputGradient]]);
  const results = sortTopologically([output]).filter(value => value.opType);
  for (const result of results.reverse()) {
    result.differentiate(gradients.get(result)).forEach((gradient, index) => {
      const operand = result.operands[index];
      const accumulated = gradients.get(operand);
      gradients.set(
        operand,
        accumulated ? add(gradient, accumulated) : gradient,
      );
    });
  }
  return gradients;
}
