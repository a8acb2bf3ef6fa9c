import {nanoid} from '@reduxjs/toolkit';
import {
  registerInstall,
  reportRecording,
  verifyReceipt,
} from '../../../api/account';
import {isTransientError} from '../../../api/client';
import {
  INACTIVE_ENTITLEMENT,
  PurchaseOutcome,
} from '../../../constants/account';
import {
  entitlementChanged,
  freeRecordingUsed,
  recordingReported,
  syncFinished,
  syncStarted,
} from '.';
import {
  selectEntitlement,
  selectIsSubscribed,
  selectUnreportedRecordingIds,
} from './selectors';

/**
 * Applies what is known without the server: an active purchase in the store,
 * or else the cached entitlement until it expires.
 */
const loadStoreEntitlement =
  () =>
  async (dispatch, getState, {billing}) => {
    // A store that cannot be reached leaves the decision to the cached expiry.
    const storeEntitlement = await billing
      .getEntitlement()
      .catch(() => INACTIVE_ENTITLEMENT);
    const {expiresAt} = selectEntitlement(getState());
    const isCacheValid =
      selectIsSubscribed(getState()) && Date.parse(expiresAt) > Date.now();
    if (!isCacheValid) {
      dispatch(entitlementChanged(storeEntitlement));
    }
    return storeEntitlement;
  };

/** Reads the install from the server, sending `receipt` if the server lacks it. */
async function fetchInstall(apiClient, receipt) {
  const install = await registerInstall(apiClient);
  if (!receipt || install.entitlement.active) {
    return install;
  }
  try {
    return {...install, entitlement: await verifyReceipt(apiClient, receipt)};
  } catch (error) {
    if (error.errorCode === 'invalid_purchase') {
      return install;
    }
    throw error;
  }
}

/**
 * Reconciles the cached entitlement and usage with the store and the server.
 * The store keeps every active purchase, so the first call that reaches the
 * server mirrors it. Never rejects: a failure keeps the cached values.
 */
export const syncAccount =
  () =>
  async (dispatch, getState, {apiClient, diagnostics}) => {
    const {payload: syncId} = dispatch(syncStarted(nanoid()));
    const {receipt} = await dispatch(loadStoreEntitlement());
    try {
      for (const trackId of selectUnreportedRecordingIds(getState())) {
        const usage = await reportRecording(apiClient, trackId);
        dispatch(recordingReported({trackId, usage}));
      }
      const {entitlement, usage} = await fetchInstall(apiClient, receipt);
      dispatch(syncFinished({syncId, entitlement, usage}));
    } catch (error) {
      if (!isTransientError(error)) {
        diagnostics.reportError(error);
      }
    }
  };

/** Counts a kept take against the free quota. Repeating a `trackId` is harmless. */
export const countRecording = trackId => async (dispatch, getState) => {
  if (!selectIsSubscribed(getState())) {
    dispatch(freeRecordingUsed(trackId));
    await dispatch(syncAccount());
  }
};

/** Resolves to a PurchaseOutcome, and rejects when the store reports a failure. */
export const purchasePlan =
  plan =>
  async (dispatch, getState, {billing}) => {
    const outcome = await billing.purchase(plan);
    if (outcome === PurchaseOutcome.Purchased) {
      await dispatch(syncAccount());
    }
    return outcome;
  };

/** Resolves to whether the store had an active subscription to restore. */
export const restorePurchase =
  () =>
  async (dispatch, getState, {billing}) => {
    const {active} = await billing.restore();
    await dispatch(syncAccount());
    return active;
  };
