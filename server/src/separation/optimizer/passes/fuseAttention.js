import {
  readMatrix,
  readOperand,
  scaleOutputs,
  splitOutputs,
} from '../affine.js';

const HEAD_COUNT = 8;
const EMBEDDING_SIZE = 512;

/** Matches the output projection; captures the layer and the module's name. */
const OUTPUT_NODE_PATTERN = /^\/crosstransformer\/(.+)\/(\w+_attn)\/Gemm$/;

function readLinear(graph, weightsName, biasName) {
  return {
    weights: readMatrix(graph, weightsName),
    bias: [...graph.readConstant(biasName).data],
  };
}

/**
 * Returns the packed query, key and value projections. The exporter kept some
 * as the module's parameter and folded the others into one or two MatMul nodes.
 */
function readPackedProjections(graph, layer, module) {
  const prefix = `crosstransformer.${layer}.${module}.in_proj`;
  if (graph.hasConstant(`${prefix}_weight`)) {
    return [readLinear(graph, `${prefix}_weight`, `${prefix}_bias`)];
  }
  const scope = `/crosstransformer/${layer}/${module}`;
  const suffixes = module === 'self_attn' ? [''] : ['', '_1'];
  return suffixes.map(suffix => {
    const {input} = graph.getNode(`${scope}/MatMul${suffix}`);
    return {
      weights: readMatrix(graph, input[1]).transpose(),
      bias: readOperand(graph, `${scope}/Add${suffix}`),
    };
  });
}

function addLinear(graph, input, {weights, bias}) {
  const data = new Float32Array(weights.transpose().to1DArray());
  const matrix = graph.addConstant(data, [weights.columns, weights.rows]);
  return graph.addNode('Add', [
    graph.addNode('MatMul', [input, matrix]),
    graph.addConstant(new Float32Array(bias)),
  ]);
}

function fuseLayer(graph, outputNode) {
  const [, layer, module] = outputNode.name.match(OUTPUT_NODE_PATTERN);
  const scope = `/crosstransformer/${layer}`;
  const getNormOutput = name =>
    graph.getNode(`${scope}/${name}/LayerNormalization`).output[0];
  const tokens = getNormOutput('norm1');
  const context = module === 'self_attn' ? tokens : getNormOutput('norm2');
  const [query, key, value] = readPackedProjections(
    graph,
    layer,
    module,
  ).flatMap(packed => splitOutputs(packed, EMBEDDING_SIZE));

  // A bias or mask input would select the kernel that stores every score.
  const attention = graph.addNode(
    'MultiHeadAttention',
    [
      addLinear(graph, tokens, query),
      addLinear(graph, context, key),
      addLinear(graph, context, value),
    ],
    {num_heads: HEAD_COUNT},
  );
  const layerScaleNode = graph.getNode(`${scope}/gamma_1/Mul`);
  const projection = scaleOutputs(
    readLinear(graph, outputNode.input[1], outputNode.input[2]),
    readOperand(graph, layerScaleNode.name),
  );
  graph.replaceNode(layerScaleNode, addLinear(graph, attention, projection));
}

/**
 * Replaces each attention module with one operator that works in cache-sized
 * tiles. The export writes up to 231 MB of scores per layer and reads it twice.
 */
export function fuseAttention(graph) {
  graph.nodes
    .filter(node => OUTPUT_NODE_PATTERN.test(node.name))
    .forEach(node => fuseLayer(graph, node));
}
