import {createSlice} from '@reduxjs/toolkit';
import {INACTIVE_ENTITLEMENT} from '../../../constants/account';
import {jobCreated} from '../projects';

function setEntitlement(state, {active, plan, expiresAt}) {
  state.entitlement = {active, plan, expiresAt};
  state.hasEverSubscribed ||= active;
}

/** Caches the server's entitlement and usage, so that the app works offline. */
const accountSlice = createSlice({
  name: 'account',
  initialState: {
    entitlement: INACTIVE_ENTITLEMENT,
    hasEverSubscribed: false,
    usage: {freeSplitsUsed: 0, freeRecordingsUsed: 0, periodStart: null},
    unreportedRecordingIds: [],
    latestSyncId: null,
  },
  reducers: {
    entitlementChanged(state, {payload: entitlement}) {
      setEntitlement(state, entitlement);
    },
    syncStarted(state, {payload: syncId}) {
      state.latestSyncId = syncId;
    },
    syncFinished(state, {payload: {syncId, entitlement, usage}}) {
      // An earlier sync can finish last, with values from before a purchase.
      if (syncId === state.latestSyncId) {
        setEntitlement(state, entitlement);
        state.usage = usage;
      }
    },
    freeRecordingUsed(state, {payload: trackId}) {
      if (!state.unreportedRecordingIds.includes(trackId)) {
        state.unreportedRecordingIds.push(trackId);
      }
    },
    recordingReported(state, {payload: {trackId, usage}}) {
      state.usage = usage;
      state.unreportedRecordingIds = state.unreportedRecordingIds.filter(
        id => id !== trackId,
      );
    },
  },
  extraReducers: builder => {
    // Counts the split until a sync succeeds, which going offline can delay.
    builder.addCase(jobCreated, state => {
      if (!state.entitlement.active) {
        state.usage.freeSplitsUsed += 1;
      }
    });
  },
});

export const {
  entitlementChanged,
  syncStarted,
  syncFinished,
  freeRecordingUsed,
  recordingReported,
} = accountSlice.actions;

export default accountSlice.reducer;
