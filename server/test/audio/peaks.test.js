import assert from 'node:assert/strict';
import {test} from 'node:test';
import {computePeaks} from '../../src/audio/peaks.js';

// At this rate, 10 ms is two stereo frames.
const SAMPLE_RATE = 200;

const computeBytes = samples => [
  ...computePeaks(Int16Array.from(samples), SAMPLE_RATE),
];

test('stores the square root of the largest magnitude in either channel', () => {
  assert.deepEqual(computeBytes([1, 0, 0, -32768, 8192, 5, 0, 0]), [255, 128]);
});

test('gives a partial last window its own peak', () => {
  assert.deepEqual(computeBytes([0, 0, 0, 0, 8192, 0]), [0, 128]);
});
