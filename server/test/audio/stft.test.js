import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addArrays} from '../../src/analysis/statistics.js';
import {
  applyMasks,
  generateSpectra,
  getBinPower,
} from '../../src/audio/stft.js';
import {assertSimilar} from '../support/audio.js';

const LAYOUT = {fftSize: 256, hopSize: 64};

const createSinusoid = bin =>
  Float32Array.from({length: 20_000}, (_, index) =>
    Math.sin((2 * Math.PI * bin * index) / LAYOUT.fftSize),
  );

function applyConstantMask(samples, mask, layout) {
  const masks = Array.from(generateSpectra(samples, layout), () => mask);
  return applyMasks(samples, masks, layout);
}

test('centres step n on sample n * hopSize', () => {
  const impulse = new Float32Array(1000).with(5 * LAYOUT.hopSize, 1);

  const powers = Array.from(generateSpectra(impulse, LAYOUT), spectrum =>
    getBinPower(spectrum, 1),
  );

  assert.equal(powers.indexOf(Math.max(...powers)), 5);
});

for (const hopSize of [64, 128]) {
  test(`unit masks reproduce the input with hopSize=${hopSize}`, () => {
    const samples = createSinusoid(10.3);
    const mask = new Float32Array(128).fill(1);

    assertSimilar(
      applyConstantMask(samples, mask, {...LAYOUT, hopSize}),
      samples,
      100,
    );
  });
}

test('a mask removes only the bins that it zeroes', () => {
  const low = createSinusoid(10);
  const mixture = addArrays([low, createSinusoid(100)]);
  const lowPassMask = new Float32Array(128).fill(1, 0, 50);

  assertSimilar(applyConstantMask(mixture, lowPassMask, LAYOUT), low, 40);
});
