import {deleteStaleStatistics} from './estimates/queries.js';
import {listJobIdsInStates} from './jobs/queries.js';
import {failOverdueJobs} from './jobs/service.js';
import {LIVE_STATES, UNFINISHED_STATES} from './jobs/transitions.js';
import {startLoop} from './lifecycle.js';
import {retryAbandonedTasks} from './tasks/service.js';
import {deleteExpiredUploads, listUploadIds} from './uploads/queries.js';

/**
 * A row is committed before its entry is created, and entries are listed before
 * rows are read, so an entry that appears meanwhile is never taken for an orphan.
 */
async function removeOrphans(area, listOwnerIds) {
  const entryIds = await area.listIds();
  const ownerIds = new Set(await listOwnerIds());
  for (const id of entryIds.filter(entryId => !ownerIds.has(entryId))) {
    await area.remove(id);
  }
}

/**
 * Applies every time limit, then removes the files that no row needs.
 * Any number of processes may run it at once.
 */
export async function runSweep(context) {
  const {database, storage} = context;
  await failOverdueJobs(context);
  await retryAbandonedTasks(context);
  await deleteExpiredUploads(database);
  await deleteStaleStatistics(database);
  await removeOrphans(storage.uploads, () => listUploadIds(database));
  await removeOrphans(storage.scratch, () =>
    listJobIdsInStates(database, UNFINISHED_STATES),
  );
  await removeOrphans(storage.stems, () =>
    listJobIdsInStates(database, LIVE_STATES),
  );
}

export function startSweeper(context) {
  const {config, logger} = context;
  return startLoop(
    {name: 'sweep', intervalMs: config.sweepIntervalMs, logger},
    () => runSweep(context),
  );
}
