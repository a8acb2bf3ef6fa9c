/** Which stages follow the model for each kind of job. */
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {computeRms} from '../../src/analysis/statistics.js';
import {generateAudio, runFfmpeg} from '../support/audio.js';
import {createTinySeparator, separateFile} from '../support/separation.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

const separator = await createTinySeparator();
after(separator.close);

const noisePath = await generateAudio(
  'noise.wav',
  'anoisesrc=d=2:a=0.2:seed=1',
);
const speechJob = await separateFile(separator, noisePath, {
  audioType: 'speech',
});

test('only speech is denoised', async () => {
  const musicJob = await separateFile(separator, noisePath, {
    audioType: 'music',
  });

  const ratio =
    computeRms(speechJob.samples.vocals) / computeRms(musicJob.samples.vocals);
  assert.ok(ratio < 0.5, `ratio=${ratio}`);
});

test('speech has no tempo or key', () => {
  assert.equal(speechJob.analysis, null);
});

test('the guitar stage finds a guitar that follows digital silence', async () => {
  const path = createTemporaryPath('guitar after silence.wav');
  const guitarPath = join(
    import.meta.dirname,
    '../guitar/fixtures/distortedGuitar.opus',
  );
  await runFfmpeg(['-i', guitarPath, '-af', 'adelay=1s', '-t', '3', path]);

  const {samples} = await separateFile(separator, path, {mode: 'full'});

  const ratio = computeRms(samples.guitar) / computeRms(samples.other);
  assert.ok(ratio > 1, `ratio=${ratio}`);
});

test('beats continue across ranges', async () => {
  const path = await generateAudio(
    'clicks at 120 bpm.wav',
    "aevalsrc='(random(0)-0.5)*exp(-60*mod(t,0.5))':d=20",
  );
  const ranges = [0, 1].map(index => ({index, count: 2}));

  const {analysis} = await separateFile(separator, path, {ranges});

  assert.equal(Math.round(analysis.bpm), 120);
  assert.ok(
    analysis.beatTimesMs.some(timeMs => Math.abs(timeMs - 18_000) < 30),
  );
});
