import {createHannWindow, getRealFft} from '../audio/fft.js';
import {STEPS_PER_SECOND} from './onsets.js';
import {findMaxIndex} from './statistics.js';
import {getBinPower} from '../audio/stft.js';

export const STEPS_PER_MINUTE = 60 * STEPS_PER_SECOND;

/** The tempo is estimated once per block, from a window centred on the block. */
export const STEPS_PER_BLOCK = 2 * STEPS_PER_SECOND;
const WINDOW = createHannWindow(20 * STEPS_PER_SECOND);

/** Exceeds the window plus the longest lag, so the correlation does not wrap. */
const FFT_SIZE = 4096;

/** Candidates from 50 to 222 BPM, 0.5% apart. */
const CANDIDATE_BPMS = Float32Array.from(
  {length: 300},
  (_, index) => 50 * 1.005 ** index,
);

/** A true beat period repeats at these multiples; a syncopation at only some. */
const PERIOD_MULTIPLES = [1, 2, 3, 4];

/** A log-normal prior, which decides between half and double tempo. */
const PRIOR_CENTER_BPM = 130;
const PRIOR_DEVIATION_OCTAVES = 1.2;
const PRIOR_WEIGHTS = CANDIDATE_BPMS.map(bpm =>
  Math.exp(
    -0.5 * (Math.log2(bpm / PRIOR_CENTER_BPM) / PRIOR_DEVIATION_OCTAVES) ** 2,
  ),
);

/** Drift is at most 2% per block. Costs are in units of salience. */
const MAX_DRIFT_CANDIDATES = 4;
const DRIFT_COST = 0.01;

/** Any larger change, such as the next song, needs many blocks of evidence. */
const JUMP_COST = 2;

/** Weaker onsets than this are the ripple of sustained tones. */
const ONSET_NOISE_FLOOR = 0.01;

function computeAutocorrelation(onsets, block) {
  const fft = getRealFft(FFT_SIZE);
  const start = (block + 0.5) * STEPS_PER_BLOCK - WINDOW.length / 2;
  const end = Math.min(WINDOW.length, onsets.length - start);
  const buffer = new Float32Array(FFT_SIZE);
  let floorEnergy = 0;
  for (let index = Math.max(0, -start); index < end; index++) {
    buffer[index] = onsets[start + index] * WINDOW[index];
    floorEnergy += (ONSET_NOISE_FLOOR * WINDOW[index]) ** 2;
  }
  fft.forward(buffer, buffer);
  for (let bin = 0; bin < FFT_SIZE / 2; bin++) {
    buffer[2 * bin] = getBinPower(buffer, bin) / FFT_SIZE;
    buffer[2 * bin + 1] = 0;
  }
  fft.inverse(buffer, buffer);
  const energy = buffer[0] + floorEnergy;
  return buffer.map(value => value / energy);
}

/** Returns how strongly the onsets repeat at each candidate tempo, at most 1. */
function computeSaliences(onsets, block) {
  const correlations = computeAutocorrelation(onsets, block);
  return CANDIDATE_BPMS.map(bpm => {
    let sum = 0;
    for (const multiple of PERIOD_MULTIPLES) {
      const lag = (multiple * STEPS_PER_MINUTE) / bpm;
      const index = Math.floor(lag);
      const slope = correlations[index + 1] - correlations[index];
      sum += correlations[index] + (lag - index) * slope;
    }
    return sum / PERIOD_MULTIPLES.length;
  });
}

/** Returns the previous block's candidate that leads best to `candidate`. */
function findPredecessor(scores, bestCandidate, candidate) {
  let predecessor = bestCandidate;
  let score = scores[bestCandidate] - JUMP_COST;
  const first = Math.max(0, candidate - MAX_DRIFT_CANDIDATES);
  const last = Math.min(scores.length - 1, candidate + MAX_DRIFT_CANDIDATES);
  for (let index = first; index <= last; index++) {
    const driftScore = scores[index] - DRIFT_COST * (index - candidate) ** 2;
    if (driftScore > score) {
      predecessor = index;
      score = driftScore;
    }
  }
  return {predecessor, score};
}

/** Chooses one candidate per block with the Viterbi algorithm. */
function decodeCandidates(saliencesByBlock) {
  let scores = new Float64Array(CANDIDATE_BPMS.length);
  const predecessorsByBlock = saliencesByBlock.map(saliences => {
    const bestCandidate = findMaxIndex(scores);
    const predecessors = new Uint16Array(scores.length);
    scores = scores.map((_, candidate) => {
      const best = findPredecessor(scores, bestCandidate, candidate);
      predecessors[candidate] = best.predecessor;
      return best.score + saliences[candidate] * PRIOR_WEIGHTS[candidate];
    });
    return predecessors;
  });

  const candidates = [findMaxIndex(scores)];
  for (let block = predecessorsByBlock.length - 1; block > 0; block--) {
    candidates.push(predecessorsByBlock[block][candidates.at(-1)]);
  }
  return candidates.reverse();
}

/**
 * @typedef {object} LocalTempo
 * @property {number} periodSteps The interval between beats.
 * @property {number} salience From about 0, without a pulse, to 1.
 */

/**
 * @param {Float32Array} onsets Onset strengths with a local mean of zero.
 * @returns {LocalTempo[]} One per block.
 */
export function trackTempo(onsets) {
  const saliencesByBlock = Array.from(
    {length: Math.ceil(onsets.length / STEPS_PER_BLOCK)},
    (_, block) => computeSaliences(onsets, block),
  );
  return decodeCandidates(saliencesByBlock).map((candidate, block) => ({
    periodSteps: STEPS_PER_MINUTE / CANDIDATE_BPMS[candidate],
    salience: saliencesByBlock[block][candidate],
  }));
}
