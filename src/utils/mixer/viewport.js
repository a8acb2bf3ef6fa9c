// The viewport is the range of the timeline that the lanes show. Gestures call
// these functions on the UI thread, so they are worklets; a worklet is not
// hoisted and must be declared before the worklets that call it.
import {clamp} from '../clamp';

/** @typedef {{startMs: number, endMs: number}} TimeRange */

/** At this span a waveform bar covers about two of the stored 10 ms peaks. */
export const MIN_VIEWPORT_SPAN_MS = 2000;

/** Where a followed playhead lands, as a fraction of the viewport. */
const FOLLOW_RATIO = 0.05;

/** A larger change of position between two frames is a seek, not playback. */
const MIN_JUMP_MS = 1000;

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
    Math.ceil(getSpanMs(viewport) / factor),
    MIN_VIEWPORT_SPAN_MS,
  );
  const anchorRatio = convertTimeToX(anchorMs, viewport, 1);
  const startMs = anchorMs - anchorRatio * spanMs;
  return scrollViewport({startMs: 0, endMs: spanMs}, startMs, durationMs);
}

/**
 * Scrolls to the playhead when it leaves the viewport or jumps. A viewport that
 * the user scrolled away from the playhead stays where it is during playback.
 */
export function followPlayhead(viewport, previousMs, timeMs, durationMs) {
  'worklet';
  const hasJumped = Math.abs(timeMs - previousMs) > MIN_JUMP_MS;
  const shouldFollow = hasJumped || containsTime(viewport, previousMs);
  if (!shouldFollow || containsTime(viewport, timeMs)) {
    return viewport;
  }
  const startMs = timeMs - FOLLOW_RATIO * getSpanMs(viewport);
  return scrollViewport(viewport, startMs - viewport.startMs, durationMs);
}
