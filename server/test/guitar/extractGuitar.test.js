import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {addArrays, computeRms} from '../../src/analysis/statistics.js';
import {concatenateSamples, interleave} from '../../src/audio/pcm.js';
import {extractGuitar} from '../../src/separation/guitar/index.js';
import {
  MODEL_SAMPLE_RATE,
  OVERLAP_FRAME_COUNT,
} from '../../src/separation/segments.js';
import {assertSimilar, readSamples} from '../support/audio.js';
import {applyGain} from '../support/speech.js';

/** Returns four seconds of mono audio at -20 dBFS. */
async function readFixture(name) {
  const path = join(import.meta.dirname, 'fixtures', `${name}.opus`);
  const samples = await readSamples(path, ['-ar', `${MODEL_SAMPLE_RATE}`]);
  return applyGain(samples, 0.1 / computeRms(samples));
}

async function extractFromMono(samples) {
  const [left] = await extractGuitar({other: [samples, samples]});
  return left;
}

const cleanGuitar = await readFixture('cleanGuitar');
const distortedGuitar = await readFixture('distortedGuitar');
const piano = await readFixture('piano');
const synth = await readFixture('synth');
const duet = addArrays([distortedGuitar, piano]);

for (const [name, guitar] of Object.entries({cleanGuitar, distortedGuitar})) {
  test(`passes a solo ${name}`, async () => {
    assertSimilar(await extractFromMono(guitar), guitar, 9);
  });
}

for (const [name, samples] of Object.entries({piano, synth})) {
  test(`attenuates a solo ${name} by 20 dB`, async () => {
    const gain =
      computeRms(await extractFromMono(samples)) / computeRms(samples);
    assert.ok(gain < 0.1, `gain=${gain}`);
  });
}

// With two sources of equal level, the best constant gain reaches 3 dB.
test('separates a guitar from a piano in mono', async () => {
  assertSimilar(await extractFromMono(duet), distortedGuitar, 6);
});

test('separates a guitar from a piano that is panned against it', async () => {
  const guitar = [cleanGuitar, applyGain(cleanGuitar, 0.4)];
  const other = [
    addArrays([guitar[0], applyGain(piano, 0.4)]),
    addArrays([guitar[1], piano]),
  ];

  assertSimilar(
    interleave(await extractGuitar({other})),
    interleave(guitar),
    6,
  );
});

test('gives the same result for a recording that is 60 dB quieter', async () => {
  const expected = applyGain(await extractFromMono(duet), 0.001);

  assertSimilar(await extractFromMono(applyGain(duet, 0.001)), expected, 60);
});

test('agrees with itself where two ranges overlap', async () => {
  const song = concatenateSamples(Array(6).fill(duet));
  const boundary = 13 * MODEL_SAMPLE_RATE;

  const first = await extractFromMono(
    song.subarray(0, boundary + OVERLAP_FRAME_COUNT),
  );
  const second = await extractFromMono(song.subarray(boundary));

  assertSimilar(
    second.subarray(0, OVERLAP_FRAME_COUNT),
    first.subarray(boundary),
    15,
  );
});

test('returns silence for silence', async () => {
  const silence = new Float32Array(MODEL_SAMPLE_RATE);

  assert.equal(computeRms(await extractFromMono(silence)), 0);
});

test('finds a guitar that enters after a long silence', async () => {
  const song = concatenateSamples([
    new Float32Array(12 * MODEL_SAMPLE_RATE),
    distortedGuitar,
  ]);

  assertSimilar(await extractFromMono(song), song, 12);
});

for (const length of [1, 441, 2048, 2049]) {
  test(`returns finite samples for an input of length ${length}`, async () => {
    const guitar = await extractFromMono(duet.subarray(0, length));

    assert.equal(guitar.filter(Number.isFinite).length, length);
  });
}

test('leaves its input unchanged', async () => {
  const input = duet.slice();

  await extractFromMono(input);

  assert.deepEqual(input, duet);
});
