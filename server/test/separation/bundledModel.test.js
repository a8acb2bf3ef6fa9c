/** The whole pipeline on the bundled model and one segment of a real song. */
import assert from 'node:assert/strict';
import {stat} from 'node:fs/promises';
import {after, test} from 'node:test';
import {computeRms} from '../../src/analysis/statistics.js';
import {readSeparatorConfig} from '../../src/separation/config.js';
import {prepareModel} from '../../src/separation/model/cache.js';
import {loadManifest} from '../../src/separation/model/manifest.js';
import {createSeparator} from '../../src/separation/separator.js';
import {
  assertSimilar,
  differentiateFrames,
  readSamples,
  runFfmpeg,
  SAMPLE_SONG_PATH,
} from '../support/audio.js';
import {separateFile} from '../support/separation.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

const config = readSeparatorConfig({SEPARATION_CORE_COUNT: '1'});
const separator = await createSeparator(config);
after(separator.close);

async function separateExcerpt(gainDb) {
  const path = createTemporaryPath('excerpt.wav');
  await runFfmpeg(
    [
      ['-i', SAMPLE_SONG_PATH, '-t', '7'],
      ['-af', `volume=${gainDb}dB`, '-c:a', 'pcm_f32le', path],
    ].flat(),
  );
  const {samples} = await separateFile(separator, path, {mode: 'full'});
  return {mixture: await readSamples(path), ...samples};
}

/** Rises with a signal's mean frequency. */
function measureBrightness(samples) {
  return computeRms(differentiateFrames(samples)) / computeRms(samples);
}

const stems = await separateExcerpt(-6);

test('finds each instrument of a band', () => {
  for (const type of ['vocals', 'drums', 'bass', 'guitar']) {
    const share = computeRms(stems[type]) / computeRms(stems.mixture);
    assert.ok(share > 0.2 && share < 0.8, `${type} has share=${share}`);
  }
});

test('puts the low frequencies in the bass stem', () => {
  assert.ok(
    measureBrightness(stems.bass) < measureBrightness(stems.vocals) / 4,
  );
});

test('gives the same stems for a recording 30 dB quieter', async () => {
  const quietStems = await separateExcerpt(-36);

  for (const type of ['vocals', 'drums', 'bass']) {
    const amplified = quietStems[type].map(sample => sample * 10 ** (30 / 20));
    assertSimilar(amplified, stems[type], 30);
  }
});

test('optimizes the model only once', async () => {
  const manifest = await loadManifest(config.manifestPath);
  const getInode = async () =>
    (await stat((await prepareModel(manifest, config)).path)).ino;

  assert.equal(await getInode(), await getInode());
});
