/**
 * Divides elapsed time equally among the tasks that run at once, so that their
 * readings add up to the time for which the worker was busy.
 */
export function createWorkClock() {
  let runningCount = 0;
  let sharedMs = 0;
  let previousTimeMs = performance.now();

  function advanceClock(runningCountChange) {
    const timeMs = performance.now();
    if (runningCount > 0) {
      sharedMs += (timeMs - previousTimeMs) / runningCount;
    }
    previousTimeMs = timeMs;
    runningCount += runningCountChange;
    return sharedMs;
  }

  return {
    /** @returns {() => number} Stops the timer and returns milliseconds. */
    startTimer() {
      const startMs = advanceClock(1);
      return () => Math.round(advanceClock(-1) - startMs);
    },
  };
}
