import {BPM_RANGE, MIN_LOOP_MS} from '../../constants/mix';
import {clamp} from '../clamp';

/** A beat at the slowest tempo. A longer gap is a passage without beats. */
const MAX_BEAT_MS = 60_000 / BPM_RANGE.min;

/**
 * @typedef {object} LoopConstraints
 * @property {number} durationMs Duration of the timeline.
 * @property {number[]} snapTimesMs Ascending; empty when snapping is off.
 */

/** Binary search for the first element of `timesMs` that is >= `timeMs`. */
function findLowerBound(timesMs, timeMs) {
  'worklet';
  let low = 0;
  let high = timesMs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (timesMs[middle] < timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function snapTime(timeMs, snapTimesMs) {
  'worklet';
  const index = findLowerBound(snapTimesMs, timeMs);
  const previousMs = snapTimesMs[index - 1] ?? -Infinity;
  const nextMs = snapTimesMs[index] ?? Infinity;
  const nearestMs = timeMs - previousMs < nextMs - timeMs ? previousMs : nextMs;
  return Math.abs(nearestMs - timeMs) <= MAX_BEAT_MS / 2 ? nearestMs : timeMs;
}

/**
 * Moves one edge to `timeMs`, stopping MIN_LOOP_MS short of the other edge.
 *
 * @param {import('./viewport').TimeRange} loop
 * @param {'startMs' | 'endMs'} edge
 * @param {LoopConstraints} constraints
 */
export function moveLoopEdge(loop, edge, timeMs, {durationMs, snapTimesMs}) {
  'worklet';
  const targetMs = Math.round(snapTime(timeMs, snapTimesMs));
  return edge === 'startMs'
    ? {startMs: clamp(targetMs, 0, loop.endMs - MIN_LOOP_MS), endMs: loop.endMs}
    : {
        startMs: loop.startMs,
        endMs: clamp(targetMs, loop.startMs + MIN_LOOP_MS, durationMs),
      };
}

/** Moves one edge to the adjacent beat or, without one, by `stepMs`. */
export function stepLoopEdge(loop, edge, stepMs, {durationMs, snapTimesMs}) {
  const beatIndex =
    stepMs > 0
      ? findLowerBound(snapTimesMs, loop[edge] + 1)
      : findLowerBound(snapTimesMs, loop[edge] - 1) - 1;
  const beatMs = snapTimesMs[beatIndex] ?? Infinity;
  const isAdjacent = Math.abs(beatMs - loop[edge]) <= MAX_BEAT_MS;
  const timeMs = isAdjacent ? beatMs : loop[edge] + stepMs;
  return moveLoopEdge(loop, edge, timeMs, {durationMs, snapTimesMs: []});
}

/** Creates a loop from `startMs`, starting earlier if the timeline ends too soon. */
export function createLoop(startMs, spanMs, constraints) {
  const {durationMs} = constraints;
  const fittedStartMs = Math.min(startMs, durationMs - spanMs);
  const loop = moveLoopEdge(
    {startMs: 0, endMs: durationMs},
    'startMs',
    fittedStartMs,
    constraints,
  );
  return moveLoopEdge(loop, 'endMs', fittedStartMs + spanMs, constraints);
}

/** Sets one edge; if the other is in the way, it moves to its end of the timeline. */
export function setLoopEdge(loop, edge, timeMs, constraints) {
  const widenedLoop = {...loop};
  if (edge === 'startMs' && timeMs > loop.endMs - MIN_LOOP_MS) {
    widenedLoop.endMs = constraints.durationMs;
  }
  if (edge === 'endMs' && timeMs < loop.startMs + MIN_LOOP_MS) {
    widenedLoop.startMs = 0;
  }
  return moveLoopEdge(widenedLoop, edge, timeMs, constraints);
}

/**
 * Returns the stored region cut to the timeline, which shrinks when a take past
 * the end of the song is deleted, or null if less than MIN_LOOP_MS remains.
 */
export function getLoopRegion({loopStartMs, loopEndMs}, durationMs) {
  if (loopStartMs === null) {
    return null;
  }
  const endMs = Math.min(loopEndMs, durationMs);
  return endMs - loopStartMs >= MIN_LOOP_MS
    ? {startMs: loopStartMs, endMs}
    : null;
}
