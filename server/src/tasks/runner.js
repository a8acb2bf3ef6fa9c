import {addAbortListener} from 'node:events';
import {rm} from 'node:fs/promises';
import {UnreadableAudioError} from '../audio/probe.js';
import {startLoop} from '../lifecycle.js';
import {isStorageFullError} from '../storage.js';
import {executeTask, getOutputDirectory} from './execution.js';
import {
  claimTask,
  completeTask,
  failTask,
  releaseTask,
  renewLease,
  retryTask,
} from './service.js';
import {createWorkClock} from './workClock.js';

// Also the delay with which progress appears and a cancelled task stops.
const HEARTBEAT_INTERVAL_MS = 1000;

/** Renews the lease. `signal` aborts on its loss and on `shutdownSignal`. */
function startHeartbeat(context, task, shutdownSignal) {
  const controller = new AbortController();
  const listener = addAbortListener(shutdownSignal, () => controller.abort());
  let progress = 0;
  const loop = startLoop(
    {
      name: 'heartbeat',
      intervalMs: HEARTBEAT_INTERVAL_MS,
      logger: context.logger,
    },
    async () => {
      if (!(await renewLease(context, task, progress))) {
        controller.abort();
      }
    },
  );
  return {
    signal: controller.signal,
    onProgress(fraction) {
      progress = fraction;
    },
    stop() {
      listener[Symbol.dispose]();
      return loop.stop();
    },
  };
}

/** @returns {Promise<boolean>} False if the attempt had lost its lease. */
function recordOutcome(context, task, outcome, shutdownSignal) {
  const {error} = outcome;
  if (!error) {
    return completeTask(context, task, outcome);
  }
  if (shutdownSignal.aborted) {
    return releaseTask(context, task);
  }
  if (error instanceof UnreadableAudioError) {
    return failTask(context, task, 'unreadable_audio');
  }
  if (isStorageFullError(error)) {
    return failTask(context, task, 'storage_full');
  }
  return retryTask(context, task);
}

function logOutcome({logger}, task, {error, workMs, isInterrupted}) {
  const {jobId, kind, range, attempt} = task;
  const fields = {jobId, kind, range, attempt, workMs};
  if (isInterrupted) {
    logger.info(fields, 'Task stopped');
  } else if (error) {
    logger.error({...fields, err: error}, 'Task failed');
  } else {
    logger.info(fields, 'Task finished');
  }
}

/** @param {import('./execution.js').Processor} processor */
export function createTaskRunner(context, processor) {
  const {storage} = context;
  const workClock = createWorkClock();

  async function runAttempt(claim, shutdownSignal) {
    const heartbeat = startHeartbeat(context, claim.task, shutdownSignal);
    const {signal, onProgress} = heartbeat;
    const stopTimer = workClock.startTimer();
    try {
      const options = {...claim, signal, onProgress};
      const result = await executeTask(context, processor, options);
      return {result, workMs: stopTimer()};
    } catch (error) {
      return {error, workMs: stopTimer()};
    } finally {
      await heartbeat.stop();
    }
  }

  async function runTask(claim, shutdownSignal) {
    const {task} = claim;
    const outcome = await runAttempt(claim, shutdownSignal);
    const heldLease = await recordOutcome(
      context,
      task,
      outcome,
      shutdownSignal,
    ).catch(cause => {
      // The lease will expire, and the task will be repeated.
      throw new Error(`Task outcome was not recorded for jobId=${task.jobId}`, {
        cause,
      });
    });
    const isInterrupted = !heldLease || shutdownSignal.aborted;
    logOutcome(context, task, {...outcome, isInterrupted});
    if (outcome.error || !heldLease) {
      const outputDirectory = getOutputDirectory(storage, task);
      await rm(outputDirectory, {recursive: true, force: true});
    } else if (task.kind === 'assembly') {
      await storage.scratch.remove(task.jobId);
    }
  }

  return {
    /** Runs one task after another until none is queued. Calls may overlap. */
    async drainQueue(shutdownSignal) {
      while (!shutdownSignal.aborted) {
        const claim = await claimTask(context);
        if (!claim) {
          return;
        }
        await runTask(claim, shutdownSignal);
      }
    },
  };
}
