import {gainToDb} from '../../audio/graph/units';
import {clamp} from '../clamp';

/**
 * @typedef {object} MeterState
 * @property {number} left Bar length, from 0 (FLOOR_DB) to 1 (0 dBFS).
 * @property {number} right
 * @property {number} clipHoldMs How much longer the clip indicator stays on.
 */

const FLOOR_DB = -48;
/** Slow enough for a transient to be seen, fast enough to show the rhythm. */
const RELEASE_DB_PER_SECOND = 30;
const CLIP_HOLD_MS = 1000;

/** @type {MeterState} */
export const IDLE_METER = {left: 0, right: 0, clipHoldMs: 0};

function advanceBar(ratio, peak, elapsedMs) {
  const peakRatio = 1 - gainToDb(peak) / FLOOR_DB;
  const releaseDb = (RELEASE_DB_PER_SECOND * elapsedMs) / 1000;
  return clamp(Math.max(peakRatio, ratio + releaseDb / FLOOR_DB), 0, 1);
}

/**
 * Applies a peak meter's ballistics: an instant rise and a constant fall.
 *
 * @param {MeterState} meter
 * @param {{left: number, right: number, isClipping: boolean}} levels Linear peaks during `elapsedMs`.
 * @returns {MeterState}
 */
export function advanceMeter(meter, levels, elapsedMs) {
  return {
    left: advanceBar(meter.left, levels.left, elapsedMs),
    right: advanceBar(meter.right, levels.right, elapsedMs),
    clipHoldMs: levels.isClipping
      ? CLIP_HOLD_MS
      : Math.max(meter.clipHoldMs - elapsedMs, 0),
  };
}
