import {gainToDb} from '../../audio/graph/units';
import {clamp} from '../clamp';

export const METER_FLOOR_DB = -54;

// A block lasts about 45 ms, so the level falls by some 30 dB a second and the
// clip warning stays for about one.
const RELEASE_DB_PER_BLOCK = 1.5;
const RECENT_BLOCK_COUNT = 24;
// A converter that clips does not always reach exactly full scale.
const CLIPPING_PEAK = 0.99;

/**
 * @param {number[]} peaks Of the latest input blocks, oldest first.
 * @returns {{levelDb: number, isClipping: boolean}}
 */
export function getInputLevel(peaks) {
  const recentPeaks = peaks.slice(-RECENT_BLOCK_COUNT).reverse();
  const levelsDb = recentPeaks.map(
    (peak, age) => gainToDb(peak) - age * RELEASE_DB_PER_BLOCK,
  );
  return {
    levelDb: clamp(Math.max(...levelsDb), METER_FLOOR_DB, 0),
    isClipping: recentPeaks.some(peak => peak >= CLIPPING_PEAK),
  };
}
