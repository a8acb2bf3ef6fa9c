import {measurePeak} from '../../../audio/pcm.js';
import {readMatrix, readOperand} from '../affine.js';

/**
 * Without VNNI, x86 adds two byte products in a saturating 16-bit lane, which
 * holds 2 x 255 x 64 but not 2 x 255 x 127.
 */
const MAX_QUANTIZED_WEIGHT = 64;

const OMITTED_INPUT = '';

function quantizeLayer(graph, matMulNode) {
  const [input, weightsName] = matMulNode.input;
  const biasNode = graph.nodes.find(node =>
    node.input.includes(matMulNode.output[0]),
  );
  const weights = readMatrix(graph, weightsName);
  const scales = Array.from(
    {length: weights.columns},
    (_, column) =>
      measurePeak(weights.getColumn(column)) / MAX_QUANTIZED_WEIGHT,
  );
  const quantized = weights.divRowVector(scales).round().to1DArray();
  const output = graph.addNode('DynamicQuantizeMatMul', [
    input,
    graph.addConstant(new Int8Array(quantized), [
      weights.rows,
      weights.columns,
    ]),
    graph.addConstant(new Float32Array(scales)),
    OMITTED_INPUT,
    graph.addConstant(new Float32Array(readOperand(graph, biasNode.name))),
  ]);
  graph.replaceNode(biasNode, output);
}

/**
 * Runs the transformer's linear layers in 8-bit integers, with one scale per
 * output channel. The convolutions, which carry the audio itself, stay float.
 */
export function quantizeLinearLayers(graph) {
  graph.nodes
    .filter(
      node => node.opType === 'MatMul' && graph.hasConstant(node.input[1]),
    )
    .forEach(node => quantizeLayer(graph, node));
}
