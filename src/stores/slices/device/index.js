import {createAction, createSlice} from '@reduxjs/toolkit';

/** Dispatched once per launch, after the stored state has loaded. */
export const appStarted = createAction('device/appStarted');

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: false,
    isForeground: true,
    loadFailed: false,
    saveFailureCount: 0,
  },
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, {payload: isForeground}) {
      state.isForeground = isForeground;
    },
    stateLoadFailed(state) {
      state.loadFailed = true;
    },
    stateSaveFailed(state) {
      state.saveFailureCount += 1;
    },
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  stateLoadFailed,
  stateSaveFailed,
} = deviceSlice.actions;

export default deviceSlice.reducer;
