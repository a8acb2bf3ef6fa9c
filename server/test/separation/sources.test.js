/** Kinds of input on which stem splitters are known to fail. */
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addArrays} from '../../src/analysis/statistics.js';
import {deinterleave, measurePeak} from '../../src/audio/pcm.js';
import {assertSimilar, generateAudio, readSamples} from '../support/audio.js';
import {createTinySeparator, separateFile} from '../support/separation.js';

const separator = await createTinySeparator();
after(separator.close);

const SOURCES_BY_FILE_NAME = {
  'silence.wav': 'aevalsrc=0|0:d=2',
  'direct current.wav': 'aevalsrc=0.25|0.25:d=2',
  'inverted channels.wav': 'aevalsrc=0.5*sin(2764*t)|-0.5*sin(2764*t):d=2',
  'clipped master.wav': 'aevalsrc=tanh(9*sin(2764*t))|tanh(9*sin(345*t)):d=2',
  '200 ms.aif': 'aevalsrc=0.5*sin(2764*t)|0:d=0.2',
  'one frame.wav': 'aevalsrc=0.5|0.25,atrim=end_sample=1',
  'Llamó ű 曲 🎸 #1%.WAV': 'aevalsrc=0.5*sin(2764*t)|0:d=1',
};

function findPeakIndex(samples) {
  const peak = measurePeak(samples);
  return samples.findIndex(sample => Math.abs(sample) === peak);
}

async function separateAndSum(path, options) {
  const {samples} = await separateFile(separator, path, options);
  const stems = Object.values(samples);
  stems.forEach(stem => assert.equal(stem.length, stems[0].length));
  return addArrays(stems);
}

for (const [fileName, source] of Object.entries(SOURCES_BY_FILE_NAME)) {
  test(`the stems of "${fileName}" sum to it exactly`, async () => {
    const path = await generateAudio(fileName, source);

    const sum = await separateAndSum(path, {mode: 'full'});

    assert.deepEqual(sum, await readSamples(path));
  });
}

test('mono comes back on both channels at its own level', async () => {
  const path = await generateAudio('mono.wav', 'sine=f=440:d=1');
  const channel = await readSamples(path);

  assert.deepEqual(deinterleave(await separateAndSum(path)), [
    channel,
    channel,
  ]);
});

test("48 kHz stems keep what lies above the model's bandwidth", async () => {
  const source = 'aevalsrc=0.3*sin(2*PI*23000*t)|0.3*sin(2764*t):d=1:s=48000';
  const path = await generateAudio('wide.wav', source);

  const sum = await separateAndSum(path, {sampleRate: 48000});

  assert.deepEqual(sum, await readSamples(path));
});

test('a float recording far above full scale is attenuated, not clipped', async () => {
  const source = 'aevalsrc=8*sin(2764*t)|2*sin(345*t):d=1';
  const path = await generateAudio('float.wav', source, ['-c:a', 'pcm_f32le']);

  const expected = (await readSamples(path)).map(sample => sample / 8);
  assertSimilar(await separateAndSum(path), expected, 80);
});

for (const fileName of ['click.mp3', 'click.m4a']) {
  test(`encoder priming does not shift the stems of ${fileName}`, async () => {
    const source = "aevalsrc='0.9*eq(n,44100)|0':d=2";
    const path = await generateAudio(fileName, source);

    const {samples} = await separateFile(separator, path);

    assert.equal(findPeakIndex(samples.vocals), 2 * 44100);
    assert.equal(samples.vocals.length, (await readSamples(path)).length);
  });
}

test('a click at 600.5 s survives', async () => {
  const clickFrame = 600.5 * 44100;
  const source = `aevalsrc='0.9*eq(n,0)|0':d=0.5,adelay=${clickFrame}S:all=1`;
  const path = await generateAudio('long.flac', source);

  const {samples} = await separateFile(separator, path);

  assert.equal(findPeakIndex(samples.vocals), 2 * clickFrame);
});
