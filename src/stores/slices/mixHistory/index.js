import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} MixPatch
 * @property {object} [settings] Changes to the project's MixSettings.
 * @property {Record<string, object>} [tracks] Changes by track ID.
 */

/**
 * A step holds only the fields that its edit changed, so undoing it leaves a
 * take that was recorded later in place.
 *
 * @typedef {{label: string, before: MixPatch, after: MixPatch}} HistoryStep
 */

export const MAX_UNDO_STEPS = 200;

const slice = createSlice({
  name: 'mixHistory',
  /** @type {Record<string, {past: HistoryStep[], future: HistoryStep[]}>} By project ID. */
  initialState: {},
  reducers: {
    stepRecorded(state, {payload: {projectId, step}}) {
      const past = [...(state[projectId]?.past ?? []), step];
      state[projectId] = {past: past.slice(-MAX_UNDO_STEPS), future: []};
    },
    stepUndone(state, {payload: {projectId}}) {
      const {past, future} = state[projectId];
      future.push(past.pop());
    },
    stepRedone(state, {payload: {projectId}}) {
      const {past, future} = state[projectId];
      past.push(future.pop());
    },
    historyCleared(state, {payload: {projectId}}) {
      delete state[projectId];
    },
  },
});

export const {stepRecorded, stepUndone, stepRedone, historyCleared} =
  slice.actions;
export default slice.reducer;
