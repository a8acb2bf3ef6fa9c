// Muon: momentum whose singular values are pushed towards 1 before each step.
import {Tensor} from 'onnxruntime-node';
import {loadNetwork} from '../../src/separation/guitar/masks.js';
import {encodeModel} from './graph.js';
import {nameItems} from './models.js';
import {
  add,
  applySquareRoot,
  createInput,
  createScalar,
  divide,
  multiply,
  multiplyMatrices,
  scale,
  sumToShape,
  transpose,
} from './operators.js';

const MOMENTUM = 0.92;
const WEIGHT_DECAY = 0.1;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];
const NEWTON_SCHULZ_ITERATION_COUNT = 4;

function orthogonalize(matrix) {
  if (matrix.shape[0] > matrix.shape[1]) {
    return transpose(orthogonalize(transpose(matrix)));
  }
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS;
  const norm = applySquareRoot(sumToShape(multiply(matrix, matrix), [1, 1]));
  let result = divide(matrix, add(norm, createScalar(1e-12)));
  for (let index = 0; index < NEWTON_SCHULZ_ITERATION_COUNT; index++) {
    const gram = multiplyMatrices(result, transpose(result));
    const polynomial = add(
      scale(multiplyMatrices(gram, gram), quintic),
      scale(gram, cubic),
    );
    result = add(multiplyMatrices(polynomial, result), scale(result, linear));
  }
  return result;
}

/**
 * @param {{data: Float32Array, dims: number[]}[]} parameters Updated in place.
 * @returns {Promise<(gradients: Float32Array[], learningRate: number) => Promise<void>>}
 */
export async function createOptimizer(parameters) {
  const momenta = parameters.map(
    ({data, dims}) => new Tensor(new Float32Array(data.length), dims),
  );
  const directions = parameters.map(({dims}, index) =>
    orthogonalize(createInput(`momentum${index}`, dims)),
  );
  const session = await loadNetwork(
    encodeModel(nameItems('direction', directions)),
  );

  return async function applyGradients(gradients, learningRate) {
    momenta.forEach(({data}, index) => {
      for (let element = 0; element < data.length; element++) {
        data[element] = MOMENTUM * data[element] + gradients[index][element];
      }
    });
    const outputs = await session.run(nameItems('momentum', momenta));
    parameters.forEach(({data, dims}, index) => {
      const direction = outputs[`direction${index}`].data;
      // Gives updates of every shape the same root mean square.
      const gain = 0.2 * Math.sqrt(Math.max(...dims));
      for (let element = 0; element < data.length; element++) {
        data[element] -=
          learningRate *
          (gain * direction[element] + WEIGHT_DECAY * data[element]);
      }
    });
  };
}
