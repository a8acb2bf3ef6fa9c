import assert from 'node:assert/strict';
import {test} from 'node:test';
import {estimateKey} from '../../src/analysis/key.js';
import {computePitchHistogram} from '../../src/analysis/pitchClasses.js';
import {generateAudio, readSamples} from '../support/audio.js';
import {renderCadence, renderChord} from './chords.js';

const estimateRangesKey = ranges =>
  estimateKey(ranges.map(computePitchHistogram));

const renderMajorCadence = tonic => renderCadence({tonic, scale: 'major'});

for (const scale of ['major', 'minor']) {
  test(`identifies every ${scale} key`, () => {
    for (let tonic = 0; tonic < 12; tonic++) {
      const key = {tonic, scale};

      assert.deepEqual(estimateRangesKey([renderCadence(key)]), key);
    }
  });
}

for (const cents of [-40, 40]) {
  test(`identifies a key that is detuned by ${cents} cents`, () => {
    const key = estimateRangesKey([renderMajorCadence(cents / 100)]);

    assert.deepEqual(key, {tonic: 0, scale: 'major'});
  });
}

test('reports the main key of a song that modulates at its end', () => {
  const key = estimateRangesKey([7, 7, 7, 8].map(renderMajorCadence));

  assert.deepEqual(key, {tonic: 7, scale: 'major'});
});

test('finds no key in a set of songs in unrelated keys', () => {
  assert.equal(estimateRangesKey([0, 4, 8].map(renderMajorCadence)), null);
});

test('finds no key in a single note', () => {
  assert.equal(estimateRangesKey([renderChord([9], 4)]), null);
});

test('finds no key in noise', async () => {
  const path = await generateAudio(
    'noise.wav',
    'anoisesrc=d=10:r=44100:c=pink:seed=1',
  );

  assert.equal(estimateRangesKey([await readSamples(path)]), null);
});
