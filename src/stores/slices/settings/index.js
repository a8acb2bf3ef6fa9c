import {createSlice} from '@reduxjs/toolkit';
import {createId} from '../../../utils/ids';

const DEFAULT_SETTINGS = {
  exportFormat: 'wav',
  sampleRate: 44100,
  diagnosticsEnabled: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  // The stored installId replaces this one on every launch but the first.
  initialState: () => ({...DEFAULT_SETTINGS, installId: createId()}),
  reducers: {
    settingsChanged: (state, {payload: changes}) => ({...state, ...changes}),
    settingsReset: ({installId}) => ({...DEFAULT_SETTINGS, installId}),
  },
});

export const {settingsChanged, settingsReset} = settingsSlice.actions;

export default settingsSlice.reducer;
