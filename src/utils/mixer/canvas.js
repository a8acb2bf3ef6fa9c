// Waveforms and ruler ticks are drawn on a canvas somewhat wider than the
// viewport. While a gesture runs, the UI thread only transforms that canvas.
import {clamp} from '../clamp';
import {convertDistanceToMs, convertTimeToX, getSpanMs} from './viewport';

/**
 * @typedef {import('./viewport').TimeRange & {barCount: number, width: number}} Canvas
 */

/** Extra width drawn on each side, as a fraction of the viewport. */
const OVERSCAN_RATIO = 0.5;

/** Half of the overscan, so that a redraw finishes before an edge shows. */
const MAX_DRIFT_RATIO = OVERSCAN_RATIO / 2;

/** Bars lie on a grid that starts at 0, so they keep their heights in a scroll. */
function createCanvas({startMs, endMs}, barMs, barPitch) {
  const startIndex = Math.floor(startMs / barMs);
  const barCount = Math.max(Math.ceil(endMs / barMs) - startIndex, 1);
  return {
    startMs: startIndex * barMs,
    endMs: (startIndex + barCount) * barMs,
    barCount,
    width: barCount * barPitch,
  };
}

/**
 * Plans a canvas of at most twice `width`, whatever `durationMs` is.
 *
 * @returns {Canvas}
 */
export function planCanvas({viewport, durationMs, width, barPitch}) {
  const overscanMs = OVERSCAN_RATIO * getSpanMs(viewport);
  const startMs = Math.max(viewport.startMs - overscanMs, 0);
  const endMs = Math.min(viewport.endMs + overscanMs, durationMs);
  const barMs = convertDistanceToMs(barPitch, viewport, width);
  return createCanvas({startMs, endMs}, barMs, barPitch);
}

/**
 * Returns the part of `canvas` that a track's file covers, at least one bar,
 * with times that count from the first frame of the file.
 *
 * @returns {Canvas}
 */
export function cropCanvasToFile(canvas, {startOffsetMs, durationMs}) {
  const startMs = clamp(canvas.startMs - startOffsetMs, 0, durationMs);
  const endMs = clamp(canvas.endMs - startOffsetMs, 0, durationMs);
  return createCanvas(
    {startMs, endMs},
    getSpanMs(canvas) / canvas.barCount,
    canvas.width / canvas.barCount,
  );
}

/** Whether `viewport` has drifted too far from the one the canvas was planned for. */
export function needsRedraw(plannedViewport, viewport) {
  'worklet';
  const driftMs =
    Math.abs(viewport.startMs - plannedViewport.startMs) +
    Math.abs(getSpanMs(viewport) - getSpanMs(plannedViewport));
  return driftMs > MAX_DRIFT_RATIO * getSpanMs(plannedViewport);
}

/** The transform, about the canvas's center, that aligns it with `viewport`. */
export function getCanvasTransform(canvas, offsetMs, viewport, width) {
  'worklet';
  const left = convertTimeToX(canvas.startMs + offsetMs, viewport, width);
  const right = convertTimeToX(canvas.endMs + offsetMs, viewport, width);
  return [
    {translateX: (left + right - canvas.width) / 2},
    {scaleX: (right - left) / canvas.width},
  ];
}
