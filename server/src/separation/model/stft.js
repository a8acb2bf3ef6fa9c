/**
 * The short-time Fourier transform that HTDemucs was trained with. One
 * channel's spectrogram is a real plane followed by an imaginary plane, each
 * `BIN_COUNT` by `STEP_COUNT`. The Nyquist bin is dropped.
 */
import {createHannWindow, getRealFft} from '../../audio/fft.js';
import {SEGMENT_FRAME_COUNT} from '../segments.js';

const FFT_SIZE = 4096;
const HOP_SIZE = FFT_SIZE / 4;

export const BIN_COUNT = FFT_SIZE / 2;
export const STEP_COUNT = Math.ceil(SEGMENT_FRAME_COUNT / HOP_SIZE);

const PLANE_LENGTH = BIN_COUNT * STEP_COUNT;
export const SPECTROGRAM_LENGTH = 2 * PLANE_LENGTH;

const LEFT_PADDING = (FFT_SIZE - HOP_SIZE) / 2;
const PADDED_LENGTH = (STEP_COUNT - 1) * HOP_SIZE + FFT_SIZE;

/** The sum of squared Hann windows that overlap by 75%. */
const WINDOW_POWER = 1.5;
const ANALYSIS_WINDOW = createHannWindow(FFT_SIZE).map(
  weight => weight / Math.sqrt(FFT_SIZE),
);
const SYNTHESIS_WINDOW = ANALYSIS_WINDOW.map(weight => weight / WINDOW_POWER);

const fft = getRealFft(FFT_SIZE);

function padByReflection(channel) {
  const lastIndex = channel.length - 1;
  const padded = new Float32Array(PADDED_LENGTH);
  for (let index = 0; index < PADDED_LENGTH; index++) {
    const distanceToEnd = lastIndex - Math.abs(index - LEFT_PADDING);
    padded[index] = channel[lastIndex - Math.abs(distanceToEnd)];
  }
  return padded;
}

/** Transforms one channel of `SEGMENT_FRAME_COUNT` samples. */
export function computeSpectrogram(channel) {
  const padded = padByReflection(channel);
  const spectrogram = new Float32Array(SPECTROGRAM_LENGTH);
  const buffer = new Float32Array(FFT_SIZE);
  for (let step = 0; step < STEP_COUNT; step++) {
    for (let index = 0; index < FFT_SIZE; index++) {
      buffer[index] = padded[step * HOP_SIZE + index] * ANALYSIS_WINDOW[index];
    }
    fft.forward(buffer, buffer);
    // The FFT stores the Nyquist bin as the imaginary part of DC.
    buffer[1] = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const offset = bin * STEP_COUNT + step;
      spectrogram[offset] = buffer[2 * bin];
      spectrogram[PLANE_LENGTH + offset] = buffer[2 * bin + 1];
    }
  }
  return spectrogram;
}

/** The inverse of `computeSpectrogram`. */
export function invertSpectrogram(spectrogram) {
  const padded = new Float32Array(PADDED_LENGTH);
  const buffer = new Float32Array(FFT_SIZE);
  for (let step = 0; step < STEP_COUNT; step++) {
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const offset = bin * STEP_COUNT + step;
      buffer[2 * bin] = spectrogram[offset];
      buffer[2 * bin + 1] = spectrogram[PLANE_LENGTH + offset];
    }
    buffer[1] = 0;
    fft.inverse(buffer, buffer);
    for (let index = 0; index < FFT_SIZE; index++) {
      padded[step * HOP_SIZE + index] +=
        buffer[index] * SYNTHESIS_WINDOW[index];
    }
  }
  return padded.subarray(LEFT_PADDING, LEFT_PADDING + SEGMENT_FRAME_COUNT);
}
