import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  preferences: {
    isMonitoringOn: true,
    hasCountIn: true,
    timingOffsetMs: 0,
    micModelId: null,
  },
  /** @type {Record<string, import('../../../audio/recording/takeFiles').Take>} By ID. */
  pendingTakes: {},
};

const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingPreferencesChanged(state, {payload: changes}) {
      Object.assign(state.preferences, changes);
    },
    takeStarted(state, {payload: take}) {
      state.pendingTakes[take.id] = take;
    },
    takeChanged(state, {payload: {takeId, changes}}) {
      if (takeId in state.pendingTakes) {
        Object.assign(state.pendingTakes[takeId], changes);
      }
    },
    takeSettled(state, {payload: {takeId}}) {
      delete state.pendingTakes[takeId];
    },
    recordingReset: () => initialState,
  },
});

export const {
  recordingPreferencesChanged,
  takeStarted,
  takeChanged,
  takeSettled,
  recordingReset,
} = recordingSlice.actions;

export default recordingSlice.reducer;
