import {OVERLAP_FRAME_COUNT} from '../separation/segments.js';
import {trackBeats} from './beats.js';
import {estimateKey} from './key.js';
import {computeOnsetStrengths, FRAMES_PER_STEP} from './onsets.js';
import {computePitchHistogram} from './pitchClasses.js';
import {addArrays, computeRms} from './statistics.js';

/** Pitched stems 20 dB below the drums are leakage from a drum solo. */
const MIN_PITCHED_RMS_RATIO = 0.1;

/** A range starts with a false onset, so it takes over halfway through the overlap. */
const JOIN_OFFSET_STEPS = Math.floor(OVERLAP_FRAME_COUNT / FRAMES_PER_STEP / 2);

/**
 * @typedef {object} RangeFeatures About 400 bytes per second of audio.
 * @property {number} startStep
 * @property {Float32Array} onsetStrengths
 * @property {Float32Array | null} pitchHistogram
 */

/**
 * @typedef {object} Analysis A field is null where there is no clear answer.
 * @property {number | null} bpm
 * @property {number[] | null} beatTimesMs Ascending.
 * @property {{tonic: number, scale: 'major' | 'minor'} | null} key
 */

/**
 * @param {object} range
 * @param {Record<'vocals' | 'drums' | 'bass' | 'other', Float32Array[]>} range.stems
 *   Left and right channels at `MODEL_SAMPLE_RATE`. `other` includes the guitar.
 * @param {number} range.startFrame The range's position in the recording.
 * @returns {RangeFeatures}
 */
export function extractRangeFeatures({stems, startFrame}) {
  const drums = addArrays(stems.drums);
  const instruments = addArrays([...stems.bass, ...stems.other]);
  const pitched = addArrays([instruments, ...stems.vocals]);
  const hasPitch =
    computeRms(pitched) > MIN_PITCHED_RMS_RATIO * computeRms(drums);
  return {
    startStep: Math.round(startFrame / FRAMES_PER_STEP),
    // Singers phrase ahead of and behind the beat, so vocals are left out.
    onsetStrengths: computeOnsetStrengths([drums, instruments]),
    pitchHistogram: hasPitch ? computePitchHistogram(pitched) : null,
  };
}

function joinOnsetStrengths(rangeFeatures) {
  const last = rangeFeatures.at(-1);
  const joined = new Float32Array(last.startStep + last.onsetStrengths.length);
  rangeFeatures.forEach(({startStep, onsetStrengths}, index) => {
    const offset = index === 0 ? 0 : JOIN_OFFSET_STEPS;
    joined.set(onsetStrengths.subarray(offset), startStep + offset);
  });
  return joined;
}

/**
 * @param {RangeFeatures[]} rangeFeatures Every range of a recording, in order.
 * @returns {Analysis}
 */
export function analyzeFeatures(rangeFeatures) {
  const histograms = rangeFeatures.map(({pitchHistogram}) => pitchHistogram);
  return {
    ...trackBeats(joinOnsetStrengths(rangeFeatures)),
    key: estimateKey(histograms.filter(Boolean)),
  };
}
