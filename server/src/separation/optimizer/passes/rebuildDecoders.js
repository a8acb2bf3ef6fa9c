import {
  addGatedConvolution,
  applyAs2d,
  LAYER_INDEXES,
  readConvolution,
} from '../convolution.js';
import {addResidualBranch} from '../residualBranch.js';

function rebuildDecoder(graph, scope, {isTimeBranch}) {
  const {name, input} = graph.getNode(`${scope}/rewrite/Conv`);
  const rewrite = readConvolution(graph, name);
  const addDecoder = tensor =>
    addResidualBranch(
      graph,
      addGatedConvolution(graph, tensor, rewrite),
      scope,
    );
  graph.getNode(`${scope}/conv_tr/ConvTranspose`).input[0] = isTimeBranch
    ? applyAs2d(graph, input[0], addDecoder)
    : addDecoder(input[0]);
}

/**
 * Rebuilds each decoder layer, up to its upsampling, from the operators of
 * `convolution.js`.
 */
export function rebuildDecoders(graph) {
  for (const index of LAYER_INDEXES) {
    rebuildDecoder(graph, `/decoder.${index}`, {isTimeBranch: false});
    rebuildDecoder(graph, `/tdecoder.${index}`, {isTimeBranch: true});
  }
}
