import {MODEL_SAMPLE_RATE} from '../separation/segments.js';
import {generateSpectra, getBinPower} from '../audio/stft.js';

export const SEMITONE_COUNT = 12;

/** A resolution of 10 cents lets the tuning be estimated afterwards. */
const BINS_PER_SEMITONE = 10;
const HISTOGRAM_LENGTH = SEMITONE_COUNT * BINS_PER_SEMITONE;

/** 2.7 Hz per bin, so that interpolated peaks resolve the notes of a bass. */
const LAYOUT = {fftSize: 16384, hopSize: 8192};
const BIN_WIDTH_HZ = MODEL_SAMPLE_RATE / LAYOUT.fftSize;

/** Above 2 kHz, most peaks are overtones and not notes. */
const MIN_BIN = Math.round(38 / BIN_WIDTH_HZ);
const MAX_BIN = Math.round(2000 / BIN_WIDTH_HZ);

const C0_FREQUENCY_HZ = 16.3516;

/**
 * Sums the magnitudes of spectral peaks by their position within the octave.
 * Histograms of consecutive signals can be added.
 *
 * @param {Float32Array} samples One channel.
 * @returns {Float32Array} Starts at C.
 */
export function computePitchHistogram(samples) {
  const histogram = new Float32Array(HISTOGRAM_LENGTH);
  for (const spectrum of generateSpectra(samples, LAYOUT)) {
    for (let bin = MIN_BIN; bin <= MAX_BIN; bin++) {
      const lower = Math.sqrt(getBinPower(spectrum, bin - 1));
      const peak = Math.sqrt(getBinPower(spectrum, bin));
      const upper = Math.sqrt(getBinPower(spectrum, bin + 1));
      if (peak > lower && peak >= upper) {
        // Exact for a sinusoid under a Hann window.
        const offset = (2 * (upper - lower)) / (lower + 2 * peak + upper);
        const frequencyHz = (bin + offset) * BIN_WIDTH_HZ;
        const octaves = Math.log2(frequencyHz / C0_FREQUENCY_HZ);
        const index = Math.round(octaves * HISTOGRAM_LENGTH) % HISTOGRAM_LENGTH;
        histogram[index] += peak;
      }
    }
  }
  return histogram;
}

/** Returns the phase of a histogram index within its semitone, in radians. */
const getSemitonePhase = index => (2 * Math.PI * index) / BINS_PER_SEMITONE;

/**
 * Reduces a histogram to one weight per semitone, in the recording's own
 * tuning. Peaks between semitones count negatively, so noise and gliding
 * pitches such as speech cancel to about zero.
 *
 * @returns {Float32Array} Starts at C.
 */
export function computeChroma(histogram) {
  let real = 0;
  let imaginary = 0;
  histogram.forEach((weight, index) => {
    real += weight * Math.cos(getSemitonePhase(index));
    imaginary += weight * Math.sin(getSemitonePhase(index));
  });
  const tuningPhase = Math.atan2(imaginary, real);

  const chroma = new Float32Array(SEMITONE_COUNT);
  histogram.forEach((weight, index) => {
    const phase = getSemitonePhase(index) - tuningPhase;
    const semitone = Math.round(phase / (2 * Math.PI)) % SEMITONE_COUNT;
    chroma[semitone] += weight * Math.cos(phase);
  });
  return chroma;
}
