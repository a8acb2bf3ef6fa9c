import {ApiError} from '../errors.js';
import {upsertInstall} from '../installs/queries.js';
import * as queries from './queries.js';

// The longest time for which a refund or a late renewal can go unnoticed.
const MAX_VERIFICATION_AGE_MS = 15 * 60 * 1000;

/** Reads the `Entitlement` of openapi.yaml from the mirror. */
export async function getEntitlement(connection, installId) {
  const latest = await queries.findLatestSubscription(connection, installId);
  if (!latest) {
    return {active: false, plan: null, expiresAt: null};
  }
  const active = latest.expiresAt > new Date();
  return {
    active,
    plan: active ? latest.plan : null,
    expiresAt: latest.expiresAt.toISOString(),
  };
}

/** Keeps a store outage at a renewal from showing the paywall to a subscriber. */
export async function requireConfirmedExpiry(connection, installId) {
  const latest = await queries.findLatestSubscription(connection, installId);
  if (latest && latest.verifiedAt < latest.expiresAt) {
    throw new ApiError(
      'store_unavailable',
      'The store has not confirmed whether the subscription was renewed',
    );
  }
}

/** @param {{installId: string, platform: string, purchaseToken: string}} purchase */
async function mirrorPurchase({database, purchaseVerifier}, purchase) {
  const verified = await purchaseVerifier.verifyPurchase(purchase);
  await queries.upsertSubscription(database, {...purchase, ...verified});
}

export async function registerPurchase(context, installId, purchase) {
  await upsertInstall(context.database, installId);
  await mirrorPurchase(context, {...purchase, installId});
  return getEntitlement(context.database, installId);
}

/**
 * Asks the store about renewals and refunds. While the store is unavailable,
 * its previous answer stands.
 */
export async function refreshSubscriptions(context, installId) {
  const {database, logger} = context;
  const subscriptions = await queries.listStaleSubscriptions(
    database,
    installId,
    MAX_VERIFICATION_AGE_MS,
  );
  for (const subscription of subscriptions) {
    try {
      await mirrorPurchase(context, subscription);
    } catch (error) {
      if (error.errorCode === 'invalid_purchase') {
        await queries.deleteSubscription(database, subscription);
      } else {
        logger.warn({err: error}, 'Subscription refresh failed');
      }
    }
  }
}
