import {getSpanMs} from './viewport';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

/** Fits "1:30:00" at a large text size, with a gap. */
const MIN_LABEL_SPACING = 76;

// Each tick count divides its interval into round durations.
const SUBDIVISIONS = [
  {units: 1, tickCount: 4},
  {units: 2, tickCount: 4},
  {units: 5, tickCount: 5},
  {units: 10, tickCount: 5},
  {units: 15, tickCount: 3},
  {units: 30, tickCount: 6},
];
const INTERVALS = [SECOND_MS, MINUTE_MS, HOUR_MS].flatMap(unitMs =>
  SUBDIVISIONS.map(({units, tickCount}) => ({
    labelMs: units * unitMs,
    tickCount,
  })),
);

function listMultiples(intervalMs, {startMs, endMs}) {
  const firstIndex = Math.ceil(startMs / intervalMs);
  const length = Math.floor(endMs / intervalMs) - firstIndex + 1;
  return Array.from({length}, (_, index) => (firstIndex + index) * intervalMs);
}

/**
 * @param {import('./canvas').Canvas} canvas
 * @returns {{labelTimesMs: number[], tickTimesMs: number[]}}
 */
export function getRulerMarks(canvas) {
  const minLabelMs = (MIN_LABEL_SPACING / canvas.width) * getSpanMs(canvas);
  const {labelMs, tickCount} =
    INTERVALS.find(interval => interval.labelMs >= minLabelMs) ??
    INTERVALS[INTERVALS.length - 1];
  return {
    labelTimesMs: listMultiples(labelMs, canvas),
    tickTimesMs: listMultiples(labelMs / tickCount, canvas),
  };
}
