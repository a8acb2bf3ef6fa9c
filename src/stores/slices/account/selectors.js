import {createSelector} from '@reduxjs/toolkit';
import {
  FREE_RECORDING_COUNT,
  FREE_SPLIT_COUNT,
} from '../../../constants/account';
import {UPLOAD_STATUSES} from '../../../constants/project';
import {selectCleanupRequests, selectProjects} from '../projects/selectors';

export const selectEntitlement = state => state.account.entitlement;

export const selectIsSubscribed = state => selectEntitlement(state).active;

export const selectIsSubscriptionExpired = state =>
  state.account.hasEverSubscribed && !selectIsSubscribed(state);

export const selectUnreportedRecordingIds = state =>
  state.account.unreportedRecordingIds;

// The server counts a split when it creates the job; until then the app does.
const selectReservedSplitCount = createSelector(
  selectProjects,
  projects =>
    projects.filter(({status}) => UPLOAD_STATUSES.includes(status)).length,
);

// The server refunds a split when the cancellation reaches it.
const selectPendingRefundCount = state =>
  selectCleanupRequests(state).filter(
    ({operation}) => operation === 'cancelJob',
  ).length;

export function selectFreeSplitsLeft(state) {
  const chargedCount = Math.max(
    0,
    state.account.usage.freeSplitsUsed - selectPendingRefundCount(state),
  );
  return Math.max(
    0,
    FREE_SPLIT_COUNT - chargedCount - selectReservedSplitCount(state),
  );
}

export function selectFreeRecordingsLeft(state) {
  const usedCount =
    state.account.usage.freeRecordingsUsed +
    selectUnreportedRecordingIds(state).length;
  return Math.max(0, FREE_RECORDING_COUNT - usedCount);
}

/** @param {'split' | 'recording'} actionKind */
export function selectIsWithinQuota(state, actionKind) {
  const remainingCount =
    actionKind === 'split'
      ? selectFreeSplitsLeft(state)
      : selectFreeRecordingsLeft(state);
  return selectIsSubscribed(state) || remainingCount > 0;
}
