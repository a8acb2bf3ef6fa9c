import {createHannWindow, getRealFft} from './fft.js';

/**
 * @typedef {object} StftLayout Step `n` is centred on sample `n * hopSize`.
 * @property {number} fftSize
 * @property {number} hopSize
 */

/**
 * Yields the spectrum of each Hann-windowed step of `samples`, laid out as in
 * `RealFft`. The buffer is reused, so memory does not depend on the length.
 *
 * @param {Float32Array} samples One channel.
 * @param {StftLayout} layout
 * @returns {Generator<Float32Array>}
 */
export function* generateSpectra(samples, {fftSize, hopSize}) {
  const fft = getRealFft(fftSize);
  const window = createHannWindow(fftSize);
  const buffer = new Float32Array(fftSize);
  for (let start = -fftSize / 2; start < samples.length; start += hopSize) {
    const end = Math.min(fftSize, samples.length - start);
    buffer.fill(0);
    for (let index = Math.max(0, -start); index < end; index++) {
      buffer[index] = samples[start + index] * window[index];
    }
    fft.forward(buffer, buffer);
    yield buffer;
  }
}

/**
 * Applies a time-varying gain to each frequency of `samples`.
 *
 * @param {Float32Array} samples One channel.
 * @param {Float32Array[]} masks `fftSize / 2` gains for each step.
 * @param {StftLayout} layout `hopSize` is at most half of `fftSize`.
 * @returns {Float32Array}
 */
export function applyMasks(samples, masks, layout) {
  const {fftSize, hopSize} = layout;
  const fft = getRealFft(fftSize);
  const window = createHannWindow(fftSize);
  const output = new Float32Array(samples.length);
  const weights = new Float32Array(samples.length);
  let step = 0;
  for (const buffer of generateSpectra(samples, layout)) {
    const mask = masks[step];
    for (let bin = 0; bin < mask.length; bin++) {
      buffer[2 * bin] *= mask[bin];
      buffer[2 * bin + 1] *= mask[bin];
    }
    fft.inverse(buffer, buffer);
    const start = step * hopSize - fftSize / 2;
    const end = Math.min(fftSize, samples.length - start);
    for (let index = Math.max(0, -start); index < end; index++) {
      output[start + index] += buffer[index] * window[index];
      weights[start + index] += fftSize * window[index] * window[index];
    }
    step++;
  }
  for (let index = 0; index < output.length; index++) {
    output[index] /= weights[index];
  }
  return output;
}

/** Returns the squared magnitude of `bin`, for bins above DC. */
export function getBinPower(spectrum, bin) {
  const real = spectrum[2 * bin];
  const imaginary = spectrum[2 * bin + 1];
  return real * real + imaginary * imaginary;
}
