/** The dilated residual branch ("DConv") inside each encoder and decoder. */
import {Matrix, QrDecomposition} from 'ml-matrix';
import {readOperand} from './affine.js';
import {
  addConvolution,
  addGatedConvolution,
  readConvolution,
} from './convolution.js';

const BLOCK_INDEXES = [0, 1];

/** The fast kernels need whole vectors of input channels: 16 with AVX-512. */
const VECTOR_CHANNEL_COUNT = 16;

const roundUpToVector = channelCount =>
  Math.ceil(channelCount / VECTOR_CHANNEL_COUNT) * VECTOR_CHANNEL_COUNT;

/** Returns an orthonormal basis of a constant column followed by `columns`. */
function computeBasis(columns) {
  const ones = new Array(columns.rows).fill(1);
  return new QrDecomposition(columns.clone().addColumn(0, ones))
    .orthogonalMatrix;
}

/**
 * Each block widens its hidden channels 16 times with `expansion`, then applies
 * a GroupNorm. The wide tensor lies in the span of the weights, the bias and a
 * constant, so a rotation into that span which maps constants to constants
 * keeps its mean and variance. The norm can then run on the narrow tensor.
 *
 * @returns {{narrowing: object, widening: object}} The pointwise convolutions
 *   before and after a norm without parameters.
 */
function factorExpansion({weights, bias, attributes}, {scale, shift}) {
  const wideCount = weights.rows;
  const narrowCount = roundUpToVector(weights.columns + 2);
  const wideBasis = computeBasis(
    Matrix.zeros(wideCount, narrowCount - 1)
      .setSubMatrix(weights, 0, 0)
      .setColumn(weights.columns, bias),
  );
  const narrowBasis = computeBasis(Matrix.eye(narrowCount, narrowCount - 1));
  const rotation = wideBasis.mmul(narrowBasis.transpose());
  const gain = Math.sqrt(wideCount / narrowCount);
  const toNarrow = rotation.transpose().div(gain);
  return {
    narrowing: {
      weights: toNarrow.mmul(weights),
      bias: toNarrow.mmul(Matrix.columnVector(bias)).to1DArray(),
      attributes,
    },
    widening: {
      weights: Matrix.mul(rotation, gain).mulColumnVector(scale),
      bias: shift,
      attributes,
    },
  };
}

/** Normalises each frequency over its channels and steps. */
function addNormalization(graph, input) {
  const swapBatchAndFrequency = tensor =>
    graph.addNode('Transpose', [tensor], {perm: [2, 1, 0, 3]});
  const batch = swapBatchAndFrequency(input);
  const normalized = graph.addNode('InstanceNormalization', [
    graph.addNode('Reshape', [batch, graph.addIntegers([0, 1, -1])]),
    graph.addConstant(Float32Array.of(1)),
    graph.addConstant(Float32Array.of(0)),
  ]);
  return swapBatchAndFrequency(
    graph.addNode('Reshape', [normalized, graph.addNode('Shape', [batch])]),
  );
}

function readGroupNorm(graph, scope) {
  return {
    scale: readOperand(graph, `${scope}/Mul`),
    shift: readOperand(graph, `${scope}/Add`),
  };
}

function addGroupNorm(graph, input, {scale, shift}) {
  const addPerChannel = values =>
    graph.addConstant(new Float32Array(values), [values.length, 1, 1]);
  const normalized = addNormalization(graph, input);
  const scaled = graph.addNode('Mul', [normalized, addPerChannel(scale)]);
  return graph.addNode('Add', [scaled, addPerChannel(shift)]);
}

/** A block is Conv, GroupNorm, GELU, Conv, GroupNorm, GLU and LayerScale. */
function addBlock(graph, input, scope) {
  const reduction = readConvolution(graph, `${scope}.0/Conv`);
  const hiddenNorm = readGroupNorm(graph, `${scope}.1`);
  const {narrowing, widening} = factorExpansion(
    readConvolution(graph, `${scope}.3/Conv`),
    readGroupNorm(graph, `${scope}.4`),
  );
  const layerScale = readOperand(graph, `${scope}.6/Mul`);

  let tensor = addConvolution(graph, input, reduction);
  tensor = graph.addNode('Gelu', [addGroupNorm(graph, tensor, hiddenNorm)]);
  tensor = addNormalization(graph, addConvolution(graph, tensor, narrowing));
  tensor = addGatedConvolution(graph, tensor, widening, layerScale);
  return graph.addNode('Add', [input, tensor]);
}

/** Adds the residual branch of the layer `layerScope`, such as "/encoder.0". */
export function addResidualBranch(graph, input, layerScope) {
  let tensor = input;
  for (const index of BLOCK_INDEXES) {
    const scope = `${layerScope}/dconv/layers.${index}/layers.${index}`;
    tensor = addBlock(graph, tensor, scope);
  }
  return tensor;
}
