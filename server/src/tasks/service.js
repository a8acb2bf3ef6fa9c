import {insertTiming} from '../estimates/queries.js';
import {lockJob, markProcessing, updateProgress} from '../jobs/queries.js';
import {failJob, finishJob} from '../jobs/transitions.js';
import {planTasks} from './plan.js';
import * as queries from './queries.js';

// A job's progress when its ranges are done. Assembly accounts for the rest.
const RANGES_DONE_PROGRESS = 97;

/** Queues the ranges. Assembly is queued when the last of them is done. */
export async function createTasks({queue}, transaction, job) {
  const plannedTasks = planTasks(job.durationMs);
  const tasks = await queries.insertTasks(transaction, job.id, plannedTasks);
  const rangeTasks = tasks.filter(task => task.kind === 'range');
  await queue.send(transaction, rangeTasks);
}

/**
 * Leases the next task.
 *
 * @returns {Promise<{job: object, task: object} | undefined>} Undefined if the
 *   queue is empty.
 */
export async function claimTask(context) {
  const {config, database, queue} = context;
  const claim = await database.transact(async transaction => {
    const message = await queue.receive(transaction);
    if (!message) {
      return undefined;
    }
    const job = await lockJob(transaction, message.jobId);
    const task = await queries.startAttempt(
      transaction,
      message,
      config.leaseDurationMs,
    );
    if (task) {
      await markProcessing(transaction, job.id);
    } else {
      await queue.remove(transaction, message.id);
    }
    return {job, task};
  });
  // A job that ends early leaves messages whose tasks no longer exist.
  return claim && !claim.task ? claimTask(context) : claim;
}

/**
 * Runs `update(transaction, job)` only if this attempt still holds the task.
 *
 * @returns {Promise<boolean>} False if the job ended or the lease passed on.
 */
function updateUnderLease({database}, task, update) {
  return database.transact(async transaction => {
    const job = await lockJob(transaction, task.jobId);
    const holdsLease = await queries.isAttemptRunning(transaction, task);
    if (holdsLease) {
      await update(transaction, job);
    }
    return holdsLease;
  });
}

/** @param {number} progress From 0 to 1. */
export function renewLease(context, task, progress) {
  const durationMs = context.config.leaseDurationMs;
  return updateUnderLease(context, task, async transaction => {
    await queries.renewLease(transaction, task.id, {progress, durationMs});
    await updateProgress(transaction, task.jobId, RANGES_DONE_PROGRESS);
  });
}

async function completeRange({queue}, transaction, task) {
  await queries.markDone(transaction, task.id);
  await updateProgress(transaction, task.jobId, RANGES_DONE_PROGRESS);
  const [assemblyTask, ...rangeTasks] = await queries.listTasks(
    transaction,
    task.jobId,
  );
  if (rangeTasks.every(({state}) => state === 'done')) {
    await queue.send(transaction, [assemblyTask]);
  }
}

/** `result` holds the stems and the analysis of an assembly task. */
export function completeTask(context, task, {result, workMs}) {
  return updateUnderLease(context, task, async (transaction, job) => {
    await context.queue.remove(transaction, task.messageId);
    await insertTiming(transaction, {
      ...task,
      audioType: job.audioType,
      workMs,
    });
    if (task.kind === 'range') {
      await completeRange(context, transaction, task);
    } else {
      await finishJob(transaction, job, result);
    }
  });
}

/** Hands the task back under a new message, so that it costs no retry. */
export function releaseTask(context, task) {
  return updateUnderLease(context, task, async transaction => {
    await queries.markPending(transaction, task.id);
    await context.queue.remove(transaction, task.messageId);
    await context.queue.send(transaction, [task]);
  });
}

/** Queues the task again, or fails its job if no retry is left. */
export function retryTask(context, task) {
  return updateUnderLease(context, task, async (transaction, job) => {
    if (await context.queue.retry(transaction, task.messageId)) {
      await queries.markPending(transaction, task.id);
    } else {
      await failJob(transaction, job, 'separation_failed');
    }
  });
}

/** Fails the task's job with `error`, without a retry. */
export function failTask(context, task, error) {
  return updateUnderLease(context, task, async (transaction, job) => {
    await context.queue.remove(transaction, task.messageId);
    await failJob(transaction, job, error);
  });
}

/** pg-boss does not notice a dead worker; an expired lease does. */
export async function retryAbandonedTasks(context) {
  const {database, logger} = context;
  for (const task of await queries.listTasksWithExpiredLease(database)) {
    if (await retryTask(context, task)) {
      logger.warn({jobId: task.jobId, taskId: task.id}, 'Task lease expired');
    }
  }
}
