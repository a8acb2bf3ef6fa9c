/** What a job's stems contain. The tiny model gives each stem one band. */
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {addArrays} from '../../src/analysis/statistics.js';
import {computeSha256} from '../support/apiClient.js';
import {
  assertSimilar,
  generateAudio,
  measureLargestStep,
  readSamples,
} from '../support/audio.js';
import {createTinySeparator, separateFile} from '../support/separation.js';

const TONES_HZ = {bass: 100, vocals: 1000, other: 3000, drums: 8000};

/** Allows for the fade of the model's spectrogram at both ends of a file. */
const MIN_TONE_SNR_DB = 25;

const separator = await createTinySeparator();
after(separator.close);

function generateChord(frequenciesHz, sampleRate = 44100) {
  const sum = frequenciesHz.map(hz => `sin(2*PI*${hz}*t)`).join('+');
  return generateAudio(
    'chord.wav',
    `aevalsrc=0.15*(${sum})|-0.1*(${sum}):d=9:s=${sampleRate}`,
  );
}

async function assertTones(samples, frequenciesHz, sampleRate) {
  const expected = await readSamples(
    await generateChord(frequenciesHz, sampleRate),
  );
  assertSimilar(samples, expected, MIN_TONE_SNR_DB);
}

for (const sampleRate of [44100, 48000]) {
  test(`each stem holds its own part, in pitch and in time, at ${sampleRate} Hz`, async () => {
    const path = await generateChord(Object.values(TONES_HZ), 48000);

    const {samples} = await separateFile(separator, path, {
      mode: 'full',
      sampleRate,
    });

    for (const type of ['vocals', 'drums', 'bass']) {
      await assertTones(samples[type], [TONES_HZ[type]], sampleRate);
    }
  });
}

test('the instrumental is everything but the vocals', async () => {
  const {vocals, ...instruments} = TONES_HZ;
  const path = await generateChord([vocals, ...Object.values(instruments)]);

  const {samples} = await separateFile(separator, path, {mode: 'vocals'});

  assert.deepEqual(Object.keys(samples), ['vocals', 'instrumental']);
  await assertTones(samples.instrumental, Object.values(instruments));
});

test("uses a model's own guitar and folds its further stems into other", async context => {
  const sixStemSeparator = await createTinySeparator({
    bandsHz: {
      piano: [4500, 5000],
      guitar: [3500, 4500],
      vocals: [250, 2000],
      other: [2000, 3500],
      bass: [0, 250],
      drums: [5000, 22050],
    },
  });
  context.after(sixStemSeparator.close);
  const path = await generateChord([1000, 3000, 4000, 4750]);

  const {samples} = await separateFile(sixStemSeparator, path, {mode: 'full'});

  assert.deepEqual(Object.keys(samples), [
    'vocals',
    'drums',
    'bass',
    'guitar',
    'other',
  ]);
  await assertTones(samples.guitar, [4000]);
  await assertTones(samples.other, [3000, 4750]);
});

test('stems sum to the source when one passes full scale', async context => {
  const loudSeparator = await createTinySeparator({
    getGain: type => (type === 'vocals' ? 4 : 0),
  });
  context.after(loudSeparator.close);
  const path = await generateChord(Object.values(TONES_HZ));

  const {samples} = await separateFile(loudSeparator, path, {mode: 'full'});

  assert.ok(samples.vocals.includes(-1));
  assert.deepEqual(addArrays(Object.values(samples)), await readSamples(path));
});

test('joins', async context => {
  // Each segment's output ramps up, so neighbors disagree wherever they meet.
  const rampSeparator = await createTinySeparator({
    bandsHz: {vocals: [0, 0], drums: [0, 0], bass: [0, 0]},
    getGain: (type, position) => position,
  });
  context.after(rampSeparator.close);
  const path = await generateAudio('constant.wav', 'aevalsrc=0.5|0.5:d=25');
  const separateInRanges = async count => {
    const ranges = Array.from({length: count}, (_, index) => ({index, count}));
    const {samples} = await separateFile(rampSeparator, path, {ranges});
    return samples.vocals;
  };
  const vocals = await separateInRanges(3);

  await context.test('leave no discontinuity in a stem', () => {
    assert.ok(measureLargestStep(vocals) <= 1 / 32768);
  });

  await context.test('give the same stem as a single range', async () => {
    assert.deepEqual(vocals, await separateInRanges(1));
  });
});

test('reports the size and hash of each file', async () => {
  const path = await generateChord([440]);

  const {stems, outputDirectory} = await separateFile(separator, path);

  for (const {fileName, sizeBytes, sha256} of stems) {
    const bytes = await readFile(join(outputDirectory, fileName));
    assert.deepEqual([sizeBytes, sha256], [bytes.length, computeSha256(bytes)]);
  }
});
