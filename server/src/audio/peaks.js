import {CHANNEL_COUNT, INT16_FULL_SCALE, measurePeak} from './pcm.js';

const PEAKS_PER_SECOND = 100;
const MAX_PEAK_BYTE = 255;

/**
 * Computes waveform peaks: one byte per 10 ms, holding the square root of the
 * largest magnitude so that quiet passages keep their resolution.
 *
 * @param {Int16Array} samples Interleaved stereo, starting on a 10 ms boundary.
 * @returns {Uint8Array}
 */
export function computePeaks(samples, sampleRate) {
  const windowLength = (sampleRate / PEAKS_PER_SECOND) * CHANNEL_COUNT;
  const peakCount = Math.ceil(samples.length / windowLength);
  return Uint8Array.from({length: peakCount}, (_, index) => {
    const start = index * windowLength;
    const peak = measurePeak(samples.subarray(start, start + windowLength));
    return Math.round(MAX_PEAK_BYTE * Math.sqrt(peak / INT16_FULL_SCALE));
  });
}
