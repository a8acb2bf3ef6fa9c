import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  BIN_COUNT,
  computeSpectrogram,
  invertSpectrogram,
  STEP_COUNT,
} from '../../src/separation/model/stft.js';
import {SEGMENT_FRAME_COUNT} from '../../src/separation/segments.js';
import {assertSimilar} from '../support/audio.js';

// Fewer than four windows overlap this close to either end.
const EDGE_FRAME_COUNT = 1536;

function createCosine(bin) {
  return Float32Array.from({length: SEGMENT_FRAME_COUNT}, (_, frame) =>
    Math.cos((Math.PI * bin * frame) / BIN_COUNT),
  );
}

function readBin(spectrogram, bin, step) {
  return [0, BIN_COUNT].map(
    planeOffset => spectrogram[(planeOffset + bin) * STEP_COUNT + step],
  );
}

test('matches the scale, phase and padding that the model was trained with', () => {
  const spectrogram = computeSpectrogram(createCosine(101));

  // Step 0 starts 1536 reflected samples early. Its magnitude is 4096 / 4 / 64.
  const phase = (-1536 * Math.PI * 101) / BIN_COUNT;
  const expected = [16 * Math.cos(phase), 16 * Math.sin(phase)];
  assertSimilar(readBin(spectrogram, 101, 0), expected, 100);
});

test('drops the Nyquist bin', () => {
  const spectrogram = computeSpectrogram(createCosine(BIN_COUNT));

  assert.ok(Math.hypot(...readBin(spectrogram, 0, 10)) < 1e-5);
});

test('inverts its own transform', () => {
  const channel = createCosine(40.87);

  const restored = invertSpectrogram(computeSpectrogram(channel));

  const cropEdges = samples =>
    samples.subarray(EDGE_FRAME_COUNT, -EDGE_FRAME_COUNT);
  assertSimilar(cropEdges(restored), cropEdges(channel), 100);
});
