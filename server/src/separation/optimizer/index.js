import {readFile, writeFile} from 'node:fs/promises';
import {Graph} from './graph.js';
import {fuseAttention} from './passes/fuseAttention.js';
import {quantizeLinearLayers} from './passes/quantizeLinearLayers.js';
import {rebuildDecoders} from './passes/rebuildDecoders.js';
import {rebuildEncoders} from './passes/rebuildEncoders.js';

const PASSES = [
  rebuildEncoders,
  rebuildDecoders,
  fuseAttention,
  quantizeLinearLayers,
];

/** Writes the bundled export at `modelPath`, after `passes`, to `outputPath`. */
export async function optimizeModel({modelPath, outputPath, passes = PASSES}) {
  const graph = new Graph(await readFile(modelPath));
  passes.forEach(applyPass => applyPass(graph));
  await writeFile(outputPath, graph.encode(), {flush: true});
}
