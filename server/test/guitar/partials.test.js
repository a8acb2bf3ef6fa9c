import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FeatureExtractor} from '../../src/separation/guitar/features.js';
import {describeFrame} from '../../src/separation/guitar/networkInputs.js';
import {interpolateMask} from '../../src/separation/guitar/partials.js';
import {
  computeSpectrogram,
  FFT_SIZE,
} from '../../src/separation/guitar/spectrogram.js';
import {applyGain} from '../support/speech.js';

const MIDDLE_FRAME = 4;

/** Analyses sines whose frequencies are in bins, each a third as loud as the previous. */
function analyzeTones(frequencies, rightGain = 1) {
  const left = Float32Array.from({length: 4 * FFT_SIZE}, (_, index) =>
    frequencies.reduce(
      (sum, frequency, rank) =>
        sum +
        Math.sin((2 * Math.PI * frequency * index) / FFT_SIZE) / 3 ** rank,
      0,
    ),
  );
  const layout = {fftSize: FFT_SIZE, hopSize: FFT_SIZE / 2};
  return new FeatureExtractor(
    computeSpectrogram([left, applyGain(left, rightGain)], layout),
  );
}

function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) < tolerance,
    `actual=${actual}, expected=${expected}`,
  );
}

test('lists partials from the strongest', () => {
  const {bins} = describeFrame(analyzeTones([40, 25, 90]), MIDDLE_FRAME);

  assert.deepEqual([...bins.subarray(0, 3)], [40, 25, 90]);
});

test('measures a frequency between two bins', () => {
  assertNear(
    analyzeTones([40.3]).measureFrequency(MIDDLE_FRAME, 40),
    40.3,
    0.02,
  );
});

test('links a partial to its harmonics only', () => {
  const {harmonics} = describeFrame(
    analyzeTones([20.4, 40.8, 51, 61.2]),
    MIDDLE_FRAME,
  );

  assert.deepEqual([...harmonics.subarray(0, 4)], [0, 1, 0, 1]);
});

test('measures the stereo position of a partial', () => {
  assertNear(analyzeTones([40], 3).measurePan(MIDDLE_FRAME, 40), 0.5, 0.001);
});

test('gives the bins around a partial its gain', () => {
  const mask = interpolateMask(Int32Array.of(20, 30), Float32Array.of(1, 0));

  assertNear(mask[21], 1, 0.01);
  assertNear(mask[29], 0, 0.01);
});

test('gives bins far from every partial the mean gain', () => {
  const mask = interpolateMask(Int32Array.of(20, 30), Float32Array.of(1, 0));

  assertNear(mask[1000], 0.5, 0.001);
});
