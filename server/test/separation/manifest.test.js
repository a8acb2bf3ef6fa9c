import assert from 'node:assert/strict';
import {readFile, writeFile} from 'node:fs/promises';
import {test} from 'node:test';
import {prepareModel} from '../../src/separation/model/cache.js';
import {
  BUNDLED_MANIFEST_PATH,
  loadManifest,
} from '../../src/separation/model/manifest.js';
import {createTemporaryDirectory} from '../support/temporaryDirectory.js';
import {writeTinyModel} from '../support/tinyModel.js';

const manifestPath = await writeTinyModel(createTemporaryDirectory());
const cacheDirectory = createTemporaryDirectory();

async function loadEditedManifest(changes) {
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  const editedPath = `${manifestPath}.edited`;
  await writeFile(editedPath, JSON.stringify({...manifest, ...changes}));
  return loadManifest(editedPath);
}

test('refuses a model file with another hash', async () => {
  await assert.rejects(loadEditedManifest({sha256: 'abc'}), /expected abc/);
});

test('names a missing tensor name', async () => {
  await assert.rejects(
    loadEditedManifest({inputs: {waveform: 'mix'}}),
    /inputs must have required property 'spectrogram'/,
  );
});

test('refuses a model without a required stem', async () => {
  await assert.rejects(
    loadEditedManifest({stems: ['vocals', 'other']}),
    /expected at least vocals,drums,bass/,
  );
});

test('runs an unknown model unmodified', async () => {
  const manifest = await loadManifest(manifestPath);

  const model = await prepareModel(manifest, {
    cacheDirectory,
    executionProvider: 'cpu',
  });

  assert.deepEqual(model, {path: manifest.path, isOptimized: false});
});

test('runs the bundled model unmodified on a GPU', async () => {
  const manifest = await loadManifest(BUNDLED_MANIFEST_PATH);

  const model = await prepareModel(manifest, {
    cacheDirectory,
    executionProvider: 'cuda',
  });

  assert.deepEqual(model, {path: manifest.path, isOptimized: false});
});
