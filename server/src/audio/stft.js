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
 * Inverts `generateSpectra` by weighted overlap-add.
 *
 * @param {Iterable<Float32Array>} spectra Each is overwritten.
 * @param {number} length Of the original channel.
 * @param {StftLayout} layout `hopSize` is at most half of `fftSize`.
 * @returns {Float32Array}
 */
export function synthesizeSamples(spectra, length, {fftSize, hopSize}) {
  const fft = getRealFft(fftSize);
  const window = createHannWindow(fftSize);
  const output = new Float32Array(length);
  const weights = new Float32Array(length);
  let start = -fftSize / 2;
  for (const buffer of spectra) {
    fft.inverse(buffer, buffer);
    const end = Math.min(fftSize, length - start);
    for (let index = Math.max(0, -start); index < end; index++) {
      output[start + index] += buffer[index] * window[index];
      weights[start + index] += fftSize * window[index] * window[index];
    }
    start += hopSize;
  }
  for (let index = 0; index < length; index++) {
    output[index] /= weights[index];
  }
  return output;
}

/** Adds `spectrum`, scaled by one gain per bin, to `target` and returns it. */
export function addMaskedSpectrum(target, spectrum, mask) {
  for (let bin = 0; bin < mask.length; bin++) {
    target[2 * bin] += spectrum[2 * bin] * mask[bin];
    target[2 * bin + 1] += spectrum[2 * bin + 1] * mask[bin];
  }
  return target;
}

function* maskSpectra(samples, masks, layout) {
  const buffer = new Float32Array(layout.fftSize);
  let step = 0;
  for (const spectrum of generateSpectra(samples, layout)) {
    yield addMaskedSpectrum(buffer.fill(0), spectrum, masks[step++]);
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
  const spectra = maskSpectra(samples, masks, layout);
  return synthesizeSamples(spectra, samples.length, layout);
}

/** Returns the squared magnitude of `bin`, for bins above DC. */
export function getBinPower(spectrum, bin) {
  const real = spectrum[2 * bin];
  const imaginary = spectrum[2 * bin + 1];
  return real * real + imaginary * imaginary;
}
