import {BPM_RANGE} from '../../constants/mix';
import {clamp} from '../../utils/clamp';

// Longer than a beat at the slowest tempo, so it can only be a new attempt.
const RESET_INTERVAL_MS = 2000;
// Two bars average out uneven taps and still follow a change of tempo.
const MAX_TAP_COUNT = 8;

/**
 * @returns {(timeMs: number) => number | null} Registers a tap and returns the
 *   tempo in BPM, or null for the first tap of a series.
 */
export function createTapTempo() {
  let tapTimesMs = [];

  return function registerTap(timeMs) {
    if (timeMs - tapTimesMs.at(-1) > RESET_INTERVAL_MS) {
      tapTimesMs = [];
    }
    tapTimesMs = [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
    if (tapTimesMs.length < 2) {
      return null;
    }
    const intervalMs = (timeMs - tapTimesMs[0]) / (tapTimesMs.length - 1);
    const bpm = Math.round(60_000 / intervalMs);
    return clamp(bpm, BPM_RANGE.min, BPM_RANGE.max);
  };
}
