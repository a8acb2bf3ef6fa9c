/**
 * The two ways in which a job ends. Callers hold the lock on the job's row, so
 * a cancellation and a completion that race are applied one after the other.
 */
import {deleteFreeSplit} from '../installs/queries.js';
import {deleteStems, insertStems, listStems} from '../stems/queries.js';
import {deleteTasks} from '../tasks/queries.js';
import {markDone, markFailed} from './queries.js';

export const UNFINISHED_STATES = ['queued', 'processing'];
export const LIVE_STATES = [...UNFINISHED_STATES, 'done'];

/** Whether the job is done and every stem was downloaded. */
export async function isDelivered(transaction, job) {
  const stems = await listStems(transaction, job.id);
  return job.state === 'done' && stems.every(stem => stem.isDownloaded);
}

export async function finishJob(transaction, job, {stems, analysis}) {
  await deleteTasks(transaction, job.id);
  await insertStems(transaction, job.id, stems);
  await markDone(transaction, job.id, analysis);
}

/**
 * Refunds the free split unless the stems were delivered. Deleting the tasks
 * revokes their leases, which stops the workers.
 */
export async function failJob(transaction, job, error) {
  if (!(await isDelivered(transaction, job))) {
    await deleteFreeSplit(transaction, job.id);
  }
  await deleteTasks(transaction, job.id);
  await deleteStems(transaction, job.id);
  return markFailed(transaction, job.id, error);
}
