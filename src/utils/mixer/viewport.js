// The viewport is the range of the timeline that the lanes show. Gestures call
// these functions on the UI thread, so they are worklets; a worklet is not
// hoisted and must be declared before the worklets that call it.
import {clamp} from '../clamp';

/** @typedef {{startMs: number, endMs: number}} TimeRange */

/** At this span a waveform bar covers about two of the stored 10 ms peaks. */
export const MIN_VIEWPORT_SPAN_MS = 2000;

/** Where a revealed position lands, as a fraction of the viewport. */
const REVEAL_RATIO = 0.05;

export function getSpanMs(range) {
  'worklet';
  return range.endMs - range.startMs;
}

export function containsTime(range, timeMs) {
  'worklet';
  return timeMs >= range.startMs && timeMs <= range.endMs;
}

export function convertTimeToX(timeMs, viewport, width) {
  'worklet';
  return ((timeMs - viewport.startMs) / getSpanMs(viewport)) * width;
}

export function convertDistanceToMs(distance, viewport, width) {
  'worklet';
  return (distance / width) * getSpanMs(viewport);
}

export function convertXToTime(x, viewport, width) {
  'worklet';
  return viewport.startMs + convertDistanceToMs(x, viewport, width);
}

/** Shifts `viewport` by `deltaMs` and fits it inside the timeline. */
export function scrollViewport(viewport, deltaMs, durationMs) {
  'worklet';
  const spanMs = Math.min(getSpanMs(viewport), durationMs);
  const startMs = clamp(
    Math.round(viewport.startMs + deltaMs),
    0,
    durationMs - spanMs,
  );
  return {startMs, endMs: startMs + spanMs};
}

/** Magnifies by `factor`, keeping `anchorMs` at the same screen position. */
export function zoomViewport(viewport, factor, anchorMs, durationMs) {
  'worklet';
  const spanMs = Math.max(
    Math.round(getSpanMs(viewport) / factor),
    MIN_VIEWPORT_SPAN_MS,
  );
  const anchorRatio = convertTimeToX(anchorMs, viewport, 1);
  const startMs = anchorMs - anchorRatio * spanMs;
  return scrollViewport({startMs: 0, endMs: spanMs}, startMs, durationMs);
}

/** Scrolls to `timeMs`, unless it is already visible. */
export function revealTime(viewport, timeMs, durationMs) {
  'worklet';
  if (containsTime(viewport, timeMs)) {
    return viewport;
  }
  const startMs = timeMs - REVEAL_RATIO * getSpanMs(viewport);
  return scrollViewport(viewport, startMs - viewport.startMs, durationMs);
}
