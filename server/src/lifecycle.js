import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Calls `runIteration(signal)` until stopped, with `intervalMs` between calls.
 * An error is logged and the loop continues, so it outlasts a database restart.
 *
 * @returns {{stop: () => Promise<void>}} `stop` aborts `signal` and waits for
 *   the current iteration.
 */
export function startLoop({name, intervalMs, logger}, runIteration) {
  const controller = new AbortController();
  const {signal} = controller;

  async function runUntilAborted() {
    while (!signal.aborted) {
      try {
        await runIteration(signal);
      } catch (error) {
        logger.error({err: error, loop: name}, 'Loop iteration failed');
      }
      // sleep rejects only on abort, which ends the loop.
      await sleep(intervalMs, undefined, {signal}).catch(() => {});
    }
  }

  const completion = runUntilAborted();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}

/** Resolves with the name of the first SIGINT or SIGTERM. */
export function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
