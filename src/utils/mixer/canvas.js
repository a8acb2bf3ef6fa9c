// Waveforms and ruler ticks are drawn on a canvas somewhat wider than the
// viewport. While a gesture runs, the UI thread only transforms that canvas.
import {convertTimeToX, getSpanMs} from './viewport';

/**
 * @typedef {import('./viewport').TimeRange & {barCount: number, width: number}} Canvas
 */

/** Extra width drawn on each side, as a fraction of the viewport. */
const OVERSCAN_RATIO = 0.5;

/** Half of the overscan, so that a redraw finishes before an edge shows. */
const MAX_DRIFT_RATIO = OVERSCAN_RATIO / 2;

/**
 * Plans a canvas of at most twice `width`, whatever `durationMs` is. Bars lie
 * on a grid that starts at time 0, so they keep their heights during a scroll.
 *
 * @returns {Canvas}
 */
export function planCanvas({viewport, durationMs, width, barPitch}) {
  const barMs = (getSpanMs(viewport) * barPitch) / width;
  const overscanMs = OVERSCAN_RATIO * getSpanMs(viewport);
  const startBar = Math.floor(
    Math.max(0, viewport.startMs - overscanMs) / barMs,
  );
  const endBar = Math.round(
    Math.min(durationMs, viewport.endMs + overscanMs) / barMs,
  );
  const barCount = endBar - startBar;
  return {
    startMs: startBar * barMs,
    endMs: endBar * barMs,
    barCount,
    width: barCount * barPitch,
  };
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
export function getCanvasTransform(canvas, viewport, width) {
  'worklet';
  const left = convertTimeToX(canvas.startMs, viewport, width);
  const right = convertTimeToX(canvas.endMs, viewport, width);
  return [
    {translateX: (left + right - canvas.width) / 2},
    {scaleX: (right - left) / canvas.width},
  ];
}
