import {MODEL_SAMPLE_RATE} from '../separation/segments.js';
import {addArrays, computeMovingAverage} from './statistics.js';
import {generateSpectra, getBinPower} from '../audio/stft.js';

/** Onset strengths, beat periods and beat positions are in steps of 10 ms. */
export const STEPS_PER_SECOND = 100;
export const FRAMES_PER_STEP = MODEL_SAMPLE_RATE / STEPS_PER_SECOND;

const LAYOUT = {fftSize: 1024, hopSize: FRAMES_PER_STEP};

/**
 * Half-octave bands from 43 Hz to 11 kHz. Equal weight per band keeps a hi-hat
 * on the off-beat from outweighing the kick drum.
 */
const BAND_EDGE_BINS = [
  1, 2, 3, 4, 6, 8, 11, 16, 23, 32, 45, 64, 91, 128, 181, 256,
];

/**
 * A band rises only above its recent peak, which decays by this factor per step.
 * That ignores the fast ripple of hum and of sustained chords.
 */
const PEAK_DECAY = 0.98;

/** Longer than a bar, so that accents within the bar survive normalisation. */
const LEVEL_RADIUS_STEPS = 2 * STEPS_PER_SECOND;

/** Returns, per step, the sum of the band levels and the sum of their rises. */
function measureBands(samples) {
  const levels = [];
  const rises = [];
  const bandPeaks = new Float64Array(BAND_EDGE_BINS.length - 1);
  for (const spectrum of generateSpectra(samples, LAYOUT)) {
    let level = 0;
    let rise = 0;
    for (let band = 0; band < bandPeaks.length; band++) {
      const endBin = BAND_EDGE_BINS[band + 1];
      let power = 0;
      for (let bin = BAND_EDGE_BINS[band]; bin < endBin; bin++) {
        power += getBinPower(spectrum, bin);
      }
      const bandLevel = Math.sqrt(Math.sqrt(power));
      level += bandLevel;
      rise += Math.max(0, bandLevel - bandPeaks[band]);
      bandPeaks[band] = Math.max(bandLevel, PEAK_DECAY * bandPeaks[band]);
    }
    levels.push(level);
    rises.push(rise);
  }
  return {levels, rises};
}

/**
 * Returns the spectral flux relative to the surrounding level, so the result
 * does not depend on gain. Each source is measured alone, because a sustained
 * one would hide the attacks of another.
 *
 * @param {Float32Array[]} sources Mono signals of equal length.
 * @returns {Float32Array} One onset strength per step.
 */
export function computeOnsetStrengths(sources) {
  const measurements = sources.map(measureBands);
  const meanLevels = computeMovingAverage(
    addArrays(measurements.map(({levels}) => levels)),
    LEVEL_RADIUS_STEPS,
  );
  return addArrays(measurements.map(({rises}) => rises))
    .subarray(0, Math.ceil(sources[0].length / FRAMES_PER_STEP))
    .map((rise, step) => (meanLevels[step] > 0 ? rise / meanLevels[step] : 0));
}
