import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {quantizeStems} from '../../src/separation/quantization.js';

/** Quantizes one sample, given and returned in 16-bit steps. */
function quantizeSample(source, estimates) {
  const toBlock = value => Float32Array.of(value / 32768);
  return quantizeStems(toBlock(source), estimates.map(toBlock), 1).map(
    ([sample]) => sample,
  );
}

test('stems sum to the source, however far they pass full scale', () => {
  const sources = fc.integer({min: -65536, max: 65534});
  const estimateLists = fc.array(fc.integer({min: -100_000, max: 100_000}), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(sources, estimateLists, (source, estimates) => {
      const stems = quantizeSample(source, estimates);
      assert.equal(
        stems.reduce((sum, sample) => sum + sample),
        source,
      );
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('only rounds estimates that fit', () => {
  assert.deepEqual(quantizeSample(1000, [300.4, -99.6]), [300, -100, 800]);
});

test('moves the excess of an estimate to the residual', () => {
  assert.deepEqual(quantizeSample(30000, [40000, 5]), [32767, 5, -2772]);
});

test('moves the excess of the residual to the stem that opposes it', () => {
  assert.deepEqual(quantizeSample(30000, [0, -10000]), [0, -2767, 32767]);
});

test('gives every stem the length of the source', () => {
  const source = Float32Array.of(0.5, 0.5);
  const estimates = [Float32Array.of(0.25), Float32Array.of(0.25, 0.25, 0.25)];

  assert.deepEqual(quantizeStems(source, estimates, 1), [
    Int16Array.of(8192, 0),
    Int16Array.of(8192, 8192),
    Int16Array.of(0, 8192),
  ]);
});

test('a NaN estimate leaves its share in the residual', () => {
  assert.deepEqual(quantizeSample(1000, [300, NaN]), [300, 0, 700]);
});
