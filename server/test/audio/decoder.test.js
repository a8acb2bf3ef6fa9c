import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decodeAudio, resampleAudio} from '../../src/audio/decoder.js';
import {collectBlocks, interleave} from '../../src/audio/pcm.js';
import {assertSimilar, generateAudio, readSamples} from '../support/audio.js';

const decodeFile = path =>
  collectBlocks(decodeAudio(path, {sampleRate: 44100}));

function createStereoTone(sampleRate) {
  const channel = Float32Array.from({length: 2 * sampleRate}, (_, frame) =>
    Math.sin((2 * Math.PI * 440 * frame) / sampleRate),
  );
  return interleave([channel, channel]);
}

test('keeps stereo unchanged', async () => {
  const path = await generateAudio('stereo.flac', 'aevalsrc=t/4|-t/8:d=2.5');

  assert.deepEqual(await decodeFile(path), await readSamples(path));
});

for (const layout of ['mono', 'FL']) {
  test(`copies a single ${layout} channel to both sides at unity`, async () => {
    const path = await generateAudio('one.wav', `aevalsrc=t/2:d=1:c=${layout}`);
    const channel = await readSamples(path);

    assertSimilar(await decodeFile(path), interleave([channel, channel]), 100);
  });
}

for (const layout of ['2.1', 'quad', '5.1']) {
  test(`downmixes ${layout} with the normalised default matrix`, async () => {
    const source = `aevalsrc=0.9|0.1|0.5:d=1:c=${layout}`;
    const path = await generateAudio('surround.flac', source);
    const downmix = ['-ac', '2', '-rematrix_maxval', '1'];

    assertSimilar(
      await decodeFile(path),
      await readSamples(path, downmix),
      100,
    );
  });
}

test('replaces NaN and infinity with silence', async () => {
  const path = await generateAudio('float.wav', 'aevalsrc=0/0|1/0:d=0.1', [
    '-c:a',
    'pcm_f32le',
  ]);

  assert.deepEqual(await decodeFile(path), new Float32Array(2 * 4410));
});

test('resamples without changing pitch, phase or duration', async () => {
  const blocks = resampleAudio([createStereoTone(44100)], {
    inputRate: 44100,
    outputRate: 48000,
  });

  assertSimilar(await collectBlocks(blocks), createStereoTone(48000), 60);
});

test('reports a failure of the input instead of ending early', async () => {
  function* generateFailingInput() {
    yield createStereoTone(44100);
    throw new Error('Read failed');
  }
  const blocks = resampleAudio(generateFailingInput(), {
    inputRate: 44100,
    outputRate: 48000,
  });

  await assert.rejects(collectBlocks(blocks), /Read failed/);
});
