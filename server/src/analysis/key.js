import {computeChroma, SEMITONE_COUNT} from './pitchClasses.js';
import {
  addArrays,
  computeCorrelation,
  computeSum,
  findMaxIndex,
} from './statistics.js';

/** The expected weight of each semitone above the tonic. */
const SCALE_PROFILES = {
  major: [4, 0, 2, 0, 2.5, 2, 0, 3, 0, 2, 0, 1.5],
  minor: [4, 0, 2, 2.5, 0, 2, 0, 3, 1.5, 0.5, 2, 0.5],
};

/** Speech and noise stay under 0.08 on the semitone grid; dense metal reaches 0.11. */
const MIN_TUNED_RATIO = 0.09;

/** Above the 0.6 that a single sustained note reaches. */
const MIN_CORRELATION = 0.62;

const CANDIDATES = Object.entries(SCALE_PROFILES).flatMap(([scale, profile]) =>
  Array.from({length: SEMITONE_COUNT}, (_, tonic) => ({
    key: {tonic, scale},
    profile: [...profile.slice(-tonic), ...profile.slice(0, -tonic)],
  })),
);

const isTuned = histogram =>
  computeSum(computeChroma(histogram)) >
  MIN_TUNED_RATIO * computeSum(histogram);

/**
 * Returns the key that fits the whole recording best, provided that it fits
 * most of its tuned ranges. A set of songs in unrelated keys has none.
 *
 * @param {Float32Array[]} pitchHistograms One per range.
 * @returns {{tonic: number, scale: 'major' | 'minor'} | null} C is tonic 0.
 */
export function estimateKey(pitchHistograms) {
  const chromas = pitchHistograms.filter(isTuned).map(computeChroma);
  if (chromas.length === 0) {
    return null;
  }
  const totalChroma = addArrays(chromas);
  const correlations = CANDIDATES.map(({profile}) =>
    computeCorrelation(totalChroma, profile),
  );
  const {key, profile} = CANDIDATES[findMaxIndex(correlations)];
  const matchCount = chromas.filter(
    chroma => computeCorrelation(chroma, profile) >= MIN_CORRELATION,
  ).length;
  return matchCount > chromas.length / 2 ? key : null;
}
