// Moving and trimming a take change three numbers and never its audio file.
import {clamp} from '../clamp';

/**
 * @typedef {object} TakeTiming
 * @property {number} durationMs
 * @property {number} startOffsetMs
 * @property {number} trimStartMs
 * @property {number} trimEndMs
 */

/** The least that stays audible, and on the timeline, after an edit. */
export const MIN_CLIP_MS = 100;

/** @returns {TakeTiming} */
export function getTakeTiming({
  durationMs,
  startOffsetMs,
  trimStartMs,
  trimEndMs,
}) {
  return {durationMs, startOffsetMs, trimStartMs, trimEndMs};
}

/** The timeline range in which the take is audible. */
export function getClipRange(timing) {
  'worklet';
  return {
    startMs: timing.startOffsetMs + timing.trimStartMs,
    endMs: timing.startOffsetMs + timing.durationMs - timing.trimEndMs,
  };
}

/** @returns {TakeTiming} */
export function moveTake(timing, deltaMs, timelineDurationMs) {
  'worklet';
  const {startMs, endMs} = getClipRange(timing);
  const boundedDeltaMs = clamp(
    deltaMs,
    MIN_CLIP_MS - endMs,
    timelineDurationMs - MIN_CLIP_MS - startMs,
  );
  return {
    ...timing,
    startOffsetMs: timing.startOffsetMs + Math.round(boundedDeltaMs),
  };
}

/**
 * Moves one edge of the clip by `deltaMs`; a positive delta is later.
 *
 * @param {'startMs' | 'endMs'} edge
 * @returns {TakeTiming}
 */
export function trimTake(timing, edge, deltaMs) {
  'worklet';
  const {startMs, endMs} = getClipRange(timing);
  if (edge === 'startMs') {
    const cutMs = clamp(
      deltaMs,
      -timing.trimStartMs,
      endMs - startMs - MIN_CLIP_MS,
    );
    return {...timing, trimStartMs: timing.trimStartMs + Math.round(cutMs)};
  }
  const cutMs = clamp(
    -deltaMs,
    -timing.trimEndMs,
    endMs - Math.max(startMs, 0) - MIN_CLIP_MS,
  );
  return {...timing, trimEndMs: timing.trimEndMs + Math.round(cutMs)};
}
