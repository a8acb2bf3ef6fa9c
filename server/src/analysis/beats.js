import {STEPS_PER_SECOND} from './onsets.js';
import {
  computeMean,
  computeMedian,
  computeMovingAverage,
  computeRms,
  findMaxIndex,
} from './statistics.js';
import {STEPS_PER_BLOCK, STEPS_PER_MINUTE, trackTempo} from './tempo.js';

/** A section with a pulse reaches the first salience and ends below the second. */
const CLEAR_SALIENCE = 0.2;
const MIN_SALIENCE = 0.08;

/** An interval 10% off the local period costs three times the RMS onset. */
const INTERVAL_COST = 300;

/** At a section's ends, beats below this share of the mean onset are dropped. */
const MIN_EDGE_ONSET_RATIO = 0.3;

/** Two bars. A shorter pulse is too likely to be chance. */
const MIN_BEAT_COUNT = 8;

/** Smoothing over five beats removes the 10 ms grid from the metronome. */
const BEAT_SMOOTHING_RADIUS = 2;

/** Intervals within 4% of the median belong to the main tempo. */
const MAIN_TEMPO_TOLERANCE = 0.04;

/** Widens each onset to tolerate loose timing, and removes the local mean. */
function filterOnsets(strengths) {
  const means = computeMovingAverage(strengths, 0.3 * STEPS_PER_SECOND);
  return computeMovingAverage(computeMovingAverage(strengths, 1), 1).map(
    (strength, step) => strength - means[step],
  );
}

/** Returns the runs of blocks that have a pulse. */
function findSections(tempos) {
  const sections = [];
  let startBlock = 0;
  for (let endBlock = 0; endBlock <= tempos.length; endBlock++) {
    if (
      endBlock === tempos.length ||
      tempos[endBlock].salience < MIN_SALIENCE
    ) {
      sections.push({startBlock, tempos: tempos.slice(startBlock, endBlock)});
      startBlock = endBlock + 1;
    }
  }
  return sections.filter(section =>
    section.tempos.some(({salience}) => salience >= CLEAR_SALIENCE),
  );
}

/**
 * Finds, by dynamic programming, the sequence of steps that has the strongest
 * onsets while its intervals stay near the local period.
 */
function decodeBeatSteps(onsets, tempos) {
  const intervalCost = INTERVAL_COST * computeRms(onsets);
  const scores = new Float64Array(onsets.length);
  const intervals = new Uint8Array(onsets.length);
  for (let step = 0; step < onsets.length; step++) {
    const {periodSteps} = tempos[Math.floor(step / STEPS_PER_BLOCK)];
    const minInterval = Math.ceil(0.5 * periodSteps);
    const maxInterval = Math.min(step, 1.5 * periodSteps);
    for (let interval = minInterval; interval <= maxInterval; interval++) {
      const error = interval / periodSteps - 1;
      const score = scores[step - interval] - intervalCost * error * error;
      if (score > scores[step]) {
        scores[step] = score;
        intervals[step] = interval;
      }
    }
    scores[step] += onsets[step];
  }

  const steps = [findMaxIndex(scores)];
  while (intervals[steps.at(-1)] > 0) {
    steps.push(steps.at(-1) - intervals[steps.at(-1)]);
  }
  return steps.reverse();
}

/** The tempo window reaches past the music, so a section's ends can be empty. */
function trimWeakBeats(steps, onsets) {
  const meanOnset = computeMean(steps.map(step => onsets[step]));
  const isStrong = step => onsets[step] >= MIN_EDGE_ONSET_RATIO * meanOnset;
  return steps.slice(
    steps.findIndex(isStrong),
    steps.findLastIndex(isStrong) + 1,
  );
}

function trackSectionBeats(allOnsets, {startBlock, tempos}) {
  const startStep = startBlock * STEPS_PER_BLOCK;
  const endStep = startStep + tempos.length * STEPS_PER_BLOCK;
  const onsets = allOnsets.subarray(startStep, endStep);
  const steps = trimWeakBeats(decodeBeatSteps(onsets, tempos), onsets);
  return computeMovingAverage(steps, BEAT_SMOOTHING_RADIUS).map(
    step => startStep + step,
  );
}

function measureMainBpm(steps) {
  const intervals = steps.slice(1).map((step, index) => step - steps[index]);
  const median = computeMedian(intervals);
  const mainIntervals = intervals.filter(
    interval => Math.abs(interval / median - 1) <= MAIN_TEMPO_TOLERANCE,
  );
  return Number((STEPS_PER_MINUTE / computeMean(mainIntervals)).toFixed(1));
}

/**
 * @param {Float32Array} onsetStrengths One per step of the whole recording.
 * @returns {{bpm: number | null, beatTimesMs: number[] | null}} Passages
 *   without a pulse have no beats.
 */
export function trackBeats(onsetStrengths) {
  const onsets = filterOnsets(onsetStrengths);
  const steps = findSections(trackTempo(onsets))
    .map(section => trackSectionBeats(onsets, section))
    .filter(sectionSteps => sectionSteps.length >= MIN_BEAT_COUNT)
    .flat();
  if (steps.length === 0) {
    return {bpm: null, beatTimesMs: null};
  }
  return {
    bpm: measureMainBpm(steps),
    beatTimesMs: steps.map(step =>
      Math.round((1000 * step) / STEPS_PER_SECOND),
    ),
  };
}
