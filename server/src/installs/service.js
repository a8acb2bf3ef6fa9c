import {
  getEntitlement,
  refreshSubscriptions,
  requireConfirmedExpiry,
} from '../entitlements/service.js';
import {ApiError} from '../errors.js';
import * as queries from './queries.js';

const FREE_SPLIT_LIMIT = 2;
const FREE_RECORDING_LIMIT = 3;

export async function registerInstall(context, installId) {
  const {database} = context;
  await queries.upsertInstall(database, installId);
  await refreshSubscriptions(context, installId);
  return {
    installId,
    entitlement: await getEntitlement(database, installId),
    usage: await queries.getUsage(database, installId),
  };
}

/** Takes are made offline, so one past the limit is ignored, not refused. */
export function countRecording({database}, installId, trackId) {
  return database.transact(async transaction => {
    await queries.upsertInstall(transaction, installId);
    const entitlement = await getEntitlement(transaction, installId);
    const usage = await queries.getUsage(transaction, installId);
    if (
      entitlement.active ||
      usage.freeRecordingsUsed >= FREE_RECORDING_LIMIT
    ) {
      return usage;
    }
    await queries.insertFreeRecording(transaction, installId, trackId);
    return queries.getUsage(transaction, installId);
  });
}

/**
 * Uses a free split for the job unless the install is subscribed.
 * `transaction` must hold the lock on the install's row.
 */
export async function reserveSplit(transaction, installId, jobId) {
  const entitlement = await getEntitlement(transaction, installId);
  if (entitlement.active) {
    return;
  }
  const {freeSplitsUsed} = await queries.getUsage(transaction, installId);
  if (freeSplitsUsed >= FREE_SPLIT_LIMIT) {
    await requireConfirmedExpiry(transaction, installId);
    throw new ApiError(
      'quota_exceeded',
      `freeSplitsUsed=${freeSplitsUsed} has reached the limit, and no subscription is active`,
    );
  }
  await queries.insertFreeSplit(transaction, installId, jobId);
}
