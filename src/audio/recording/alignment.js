// Long enough for some block to be delivered promptly, and short enough that drift
// between the input and output clocks does not count as delay.
const CALIBRATION_MS = 3000;

/**
 * Finds where the playhead lies in a take's file. The recorder and the player
 * share no timestamp, so each delivered block compares the duration captured with
 * the duration played. A late delivery can only lower that difference, which makes
 * the largest one the best estimate.
 *
 * @param {import('./takeFiles').Take} take
 * @param {{inputLatencyMs: number, outputLatencyMs: number}} route
 */
export function createAlignment({startMs, timingOffsetMs}, route) {
  let preRollMs = -Infinity;

  /**
   * @param {object} block
   * @param {number} block.capturedMs The file's duration, this block included.
   * @param {number} block.contextTime
   * @param {{positionMs: number, contextTime: number}} block.clockReference
   * @returns {{elapsedMs: number, preRollMs: number}} `elapsedMs` is how much the
   *   performer has heard since `startMs`; it is negative during a count-in.
   */
  return function alignBlock({capturedMs, contextTime, clockReference}) {
    const positionMs =
      clockReference.positionMs +
      (contextTime - clockReference.contextTime) * 1000;
    const elapsedMs = positionMs - route.outputLatencyMs - startMs;
    if (elapsedMs < CALIBRATION_MS || preRollMs === -Infinity) {
      const estimateMs =
        capturedMs + route.inputLatencyMs - elapsedMs - timingOffsetMs;
      preRollMs = Math.max(preRollMs, Math.round(estimateMs));
    }
    return {elapsedMs, preRollMs};
  };
}
