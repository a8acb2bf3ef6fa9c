import {createSelector} from '@reduxjs/toolkit';
import {
  FREE_RECORDING_COUNT,
  FREE_SPLIT_COUNT,
} from '../../../constants/account';
import {ProjectStatus, SplitMode} from '../../../constants/project';
import {selectProjects} from '../projects/selectors';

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
    projects.filter(
      ({splitMode, status}) =>
        splitMode !== SplitMode.None &&
        [ProjectStatus.Draft, ProjectStatus.Uploading].includes(status),
    ).length,
);

export function selectFreeSplitsLeft(state) {
  const usedCount =
    state.account.usage.freeSplitsUsed + selectReservedSplitCount(state);
  return Math.max(0, FREE_SPLIT_COUNT - usedCount);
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
