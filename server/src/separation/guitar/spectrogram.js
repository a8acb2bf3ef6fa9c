import {generateSpectra} from '../../audio/stft.js';

/** At 44.1 kHz: 10.8 Hz per bin, which resolves the notes of a low chord. */
export const FFT_SIZE = 4096;
/** Analysis stops at 7.6 kHz, below the cutoff of any common lossy codec. */
export const BIN_COUNT = 704;
/** Left real, left imaginary, right real, right imaginary. */
export const VALUES_PER_BIN = 4;
export const VALUES_PER_FRAME = BIN_COUNT * VALUES_PER_BIN;

/**
 * Keeps a denominator above zero in silence. Number.MIN_VALUE would not: it is
 * denormal, and an inference process flushes denormals to zero.
 */
export const EPSILON = 1e-30;

/**
 * @typedef {Float32Array} Spectrogram Stereo short-time Fourier transform of
 *   shape [frame, BIN_COUNT, VALUES_PER_BIN]. In this directory a frame is one
 *   step of the transform, not one sample of each channel.
 */

/**
 * @param {Float32Array[]} channels Left and right.
 * @param {import('../../audio/stft.js').StftLayout} layout
 * @returns {Spectrogram}
 */
export function computeSpectrogram(channels, layout) {
  const frameCount = Math.ceil(
    (channels[0].length + layout.fftSize / 2) / layout.hopSize,
  );
  const spectrogram = new Float32Array(frameCount * VALUES_PER_FRAME);
  channels.forEach((samples, channel) => {
    let start = 2 * channel;
    for (const spectrum of generateSpectra(samples, layout)) {
      for (let bin = 1; bin < BIN_COUNT; bin++) {
        spectrogram[start + bin * VALUES_PER_BIN] = spectrum[2 * bin];
        spectrogram[start + bin * VALUES_PER_BIN + 1] = spectrum[2 * bin + 1];
      }
      start += VALUES_PER_FRAME;
    }
  });
  return spectrogram;
}
