import {
  addConvolution,
  addGatedConvolution,
  applyAs2d,
  LAYER_INDEXES,
  LAYER_STRIDE,
  readConvolution,
} from '../convolution.js';
import {addResidualBranch} from '../residualBranch.js';

function addEncoder(graph, input, scope, downsampling) {
  let tensor = addConvolution(graph, input, downsampling);
  tensor = addResidualBranch(graph, graph.addNode('Gelu', [tensor]), scope);
  const rewrite = readConvolution(graph, `${scope}/rewrite/Conv`);
  return addGatedConvolution(graph, tensor, rewrite);
}

function rebuildFrequencyEncoder(graph, scope) {
  const {name, input} = graph.getNode(`${scope}/conv/Conv`);
  const output = addEncoder(
    graph,
    input[0],
    scope,
    readConvolution(graph, name),
  );
  graph.replaceNode(graph.getNode(`${scope}/Mul_2`), output);
}

function rebuildTimeEncoder(graph, scope) {
  const convolutionNode = graph.getNode(`${scope}/conv/Conv`);
  const downsampling = readConvolution(graph, convolutionNode.name);
  // Replaces the Pad node that rounds the length up to a multiple of the stride.
  downsampling.attributes.pads[3] += LAYER_STRIDE - 1;
  const {input} = graph.getNode(`${scope}/Pad`) ?? convolutionNode;
  const output = applyAs2d(graph, input[0], tensor =>
    addEncoder(graph, tensor, scope, downsampling),
  );
  graph.replaceNode(graph.getNode(`${scope}/Mul_2`), output);
}

/** Rebuilds each encoder layer from the operators of `convolution.js`. */
export function rebuildEncoders(graph) {
  for (const index of LAYER_INDEXES) {
    rebuildFrequencyEncoder(graph, `/encoder.${index}`);
    rebuildTimeEncoder(graph, `/tencoder.${index}`);
  }
}
