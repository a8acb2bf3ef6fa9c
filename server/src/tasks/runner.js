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
function recordError(context, task, error) {
  if (error instanceof UnreadableAudioError) {
    return failTask(context, task, 'unreadable_audio');
  }
  if (isStorageFullError(error)) {
    return failTask(context, task, 'storage_full');
  }
  return retryTask(context, task);
}

/** @returns {Promise<boolean>} Whether the attempt's output is kept. */
async function recordOutcome(context, task, outcome, shutdownSignal) {
  const {jobId, kind, range, attempt} = task;
  const logger = context.logger.child({jobId, kind, range, attempt});
  if (!outcome.error) {
    logger.info({workMs: outcome.workMs}, 'Task finished');
    return completeTask(context, task, outcome);
  }
  if (shutdownSignal.aborted) {
    await releaseTask(context, task);
    logger.info('Task released');
  } else if (await recordError(context, task, outcome.error)) {
    logger.error({err: outcome.error}, 'Task failed');
  } else {
    logger.info('Task stopped, because its job ended or its lease expired');
  }
  return false;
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
    const isKept = await recordOutcome(context, task, outcome, shutdownSignal);
    if (!isKept) {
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
