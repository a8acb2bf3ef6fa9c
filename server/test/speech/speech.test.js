import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addArrays, computeRms} from '../../src/analysis/statistics.js';
import {MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';
import {isolateSpeech} from '../../src/separation/speech/index.js';
import {assertSimilar, generateAudio, readSamples} from '../support/audio.js';
import {applyGain, readSpeech} from '../support/speech.js';

const speech = (await readSpeech()).subarray(0, 3 * MODEL_SAMPLE_RATE);
const silence = applyGain(speech, 0);

/** Renders an ffmpeg filter source with the length and level of `speech`. */
async function renderInterference(lavfiSource) {
  const samples = await readSamples(
    await generateAudio(
      'interference.wav',
      `${lavfiSource}:d=3:r=${MODEL_SAMPLE_RATE}`,
    ),
  );
  return applyGain(samples, computeRms(speech) / computeRms(samples));
}

const noise = await renderInterference('anoisesrc=c=pink:seed=1');
const noisySpeech = addArrays([speech, noise]);

/** By default the separator has left the whole mixture in its vocal stem. */
async function isolateMonoSpeech(mixture, vocals = mixture) {
  const [left] = await isolateSpeech({
    mixture: [mixture, mixture],
    vocals: [vocals, vocals],
  });
  return left;
}

test('passes clean speech without delay or gain', async () => {
  assertSimilar(await isolateMonoSpeech(speech), speech, 20);
});

test('reduces noise that is as loud as the speech', async () => {
  assertSimilar(await isolateMonoSpeech(noisySpeech), speech, 5);
});

test('attenuates noise without speech by 20 dB', async () => {
  assert.ok(
    computeRms(await isolateMonoSpeech(noise)) < 0.1 * computeRms(noise),
  );
});

test('does not restore what the separator removed correctly', async () => {
  assertSimilar(await isolateMonoSpeech(noisySpeech, speech), speech, 20);
});

test('recovers speech that the separator assigned to other stems', async () => {
  assertSimilar(await isolateMonoSpeech(noisySpeech, silence), speech, 5);
});

test('does not depend on the level', async () => {
  const quiet = await isolateMonoSpeech(applyGain(noisySpeech, 0.001));

  assertSimilar(
    applyGain(quiet, 1000),
    await isolateMonoSpeech(noisySpeech),
    60,
  );
});

test('keeps speech components above 8 kHz', async () => {
  // Modulation at a third of the sample rate mirrors the speech around 14.7 kHz.
  const fullBandSpeech = speech.map(
    (sample, index) => sample * (1 + Math.cos((2 * Math.PI * index) / 3)),
  );

  assertSimilar(await isolateMonoSpeech(fullBandSpeech), fullBandSpeech, 20);
});

for (const rightGain of [0, -1]) {
  test(`keeps the stereo image when rightGain=${rightGain}`, async () => {
    const mixture = [speech, applyGain(speech, rightGain)];

    const [left, right] = await isolateSpeech({mixture, vocals: mixture});

    assertSimilar(left, speech, 20);
    assert.ok(
      right.every((sample, index) => sample === rightGain * left[index]),
    );
  });
}

test('returns silence for silence', async () => {
  assert.equal(computeRms(await isolateMonoSpeech(silence)), 0);
});

for (const frameCount of [1, 441, 10_001]) {
  test(`returns finite samples for frameCount=${frameCount}`, async () => {
    const output = await isolateMonoSpeech(noisySpeech.subarray(0, frameCount));

    assert.equal(output.length, frameCount);
    assert.ok(output.every(Number.isFinite));
  });
}
