import {createHash} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createFileOnce} from '../files.js';
import {createPool} from '../pool.js';

const OPTIMIZER_URL = new URL('../optimizer/', import.meta.url);

/** The passes find nodes by name, so they fit this one export. */
const OPTIMIZABLE_SHA256 =
  'da9e5101ee0804d04933974b59d8aae9c862e80e14f2f24e7c74cae76bdbe748';

/** Covers the optimizer's source too, so that an upgrade rewrites the model. */
async function computeCacheKey(modelSha256) {
  const hash = createHash('sha256').update(modelSha256);
  const paths = await readdir(OPTIMIZER_URL, {recursive: true});
  for (const path of paths.filter(name => name.endsWith('.js')).sort()) {
    hash.update(await readFile(new URL(path, OPTIMIZER_URL)));
  }
  return hash.digest('hex');
}

/** Uses a process of its own, which returns its memory when it ends. */
async function runOptimizer(modelPath, outputPath) {
  const tasksUrl = new URL('index.js', OPTIMIZER_URL);
  const pool = createPool({tasksUrl, processCount: 1});
  try {
    await pool.runTask('optimizeModel', {modelPath, outputPath});
  } finally {
    await pool.close();
  }
}

/**
 * Returns the ONNX file to run: for the bundled model on a CPU, its optimized
 * copy, created on first use; otherwise the manifest's file, unmodified.
 *
 * @param {import('./manifest.js').Manifest} manifest
 * @param {{cacheDirectory: string, executionProvider: string}} options
 * @returns {Promise<{path: string, isOptimized: boolean}>}
 */
export async function prepareModel(
  manifest,
  {cacheDirectory, executionProvider},
) {
  if (manifest.sha256 !== OPTIMIZABLE_SHA256 || executionProvider !== 'cpu') {
    return {path: manifest.path, isOptimized: false};
  }
  const cacheKey = await computeCacheKey(manifest.sha256);
  const path = join(cacheDirectory, `${cacheKey}.onnx`);
  await createFileOnce(path, temporaryPath =>
    runOptimizer(manifest.path, temporaryPath),
  );
  return {path, isOptimized: true};
}
