/** Compares each pass, applied alone, with the original model on real music. */
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {
  createSession,
  estimateStems,
} from '../../src/separation/model/inference.js';
import {
  BUNDLED_MANIFEST_PATH,
  loadManifest,
} from '../../src/separation/model/manifest.js';
import {Graph} from '../../src/separation/optimizer/graph.js';
import {optimizeModel} from '../../src/separation/optimizer/index.js';
import {fuseAttention} from '../../src/separation/optimizer/passes/fuseAttention.js';
import {quantizeLinearLayers} from '../../src/separation/optimizer/passes/quantizeLinearLayers.js';
import {rebuildDecoders} from '../../src/separation/optimizer/passes/rebuildDecoders.js';
import {rebuildEncoders} from '../../src/separation/optimizer/passes/rebuildEncoders.js';
import {
  assertSimilar,
  readSamples,
  SAMPLE_SONG_PATH,
} from '../support/audio.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

/** Exact passes differ from the original by float rounding only. */
const MIN_EXACT_SNR_DB = 60;
const MIN_QUANTIZED_SNR_DB = 28;

const PASS_CASES = [
  [rebuildEncoders, /^\/t?encoder.*Conv$/, MIN_EXACT_SNR_DB],
  [rebuildDecoders, /^\/t?decoder.*Conv$/, MIN_EXACT_SNR_DB],
  [fuseAttention, /Softmax$/, MIN_EXACT_SNR_DB],
  [quantizeLinearLayers, /linear\d\/MatMul$/, MIN_QUANTIZED_SNR_DB],
];

const manifest = await loadManifest(BUNDLED_MANIFEST_PATH);
const samples = await readSamples(SAMPLE_SONG_PATH, ['-t', '7.8']);
const optimizedPath = createTemporaryPath('optimized.onnx');

async function runModel(path) {
  const session = await createSession({
    path,
    threadCount: 1,
    executionProvider: 'cpu',
  });
  const stems = await estimateStems({
    session,
    manifest,
    samples,
    types: manifest.stems,
  });
  await session.release();
  return stems;
}

const originalStems = await runModel(manifest.path);

async function assertEquivalent(passes, minimumSnrDb) {
  await optimizeModel({
    modelPath: manifest.path,
    outputPath: optimizedPath,
    passes,
  });
  const stems = await runModel(optimizedPath);
  stems.forEach((stem, index) =>
    assertSimilar(stem, originalStems[index], minimumSnrDb),
  );
}

async function hasNode(path, pattern) {
  return new Graph(await readFile(path)).nodes.some(({name}) =>
    pattern.test(name),
  );
}

for (const [pass, replacedNodes, minimumSnrDb] of PASS_CASES) {
  test(`${pass.name} replaces its nodes and keeps every stem`, async () => {
    await assertEquivalent([pass], minimumSnrDb);

    assert.equal(await hasNode(manifest.path, replacedNodes), true);
    assert.equal(await hasNode(optimizedPath, replacedNodes), false);
  });
}

test('all passes together keep every stem', async () => {
  await assertEquivalent(
    PASS_CASES.map(([pass]) => pass),
    MIN_QUANTIZED_SNR_DB,
  );
});
