import {selectDeletedTracks, selectProjectTracks} from '../tracks/selectors';

const TAKE_NAME_PATTERN = /^Take (\d{1,4})$/;

export const selectRecordingPreferences = state => state.recording.preferences;

export const selectPendingTakes = state => state.recording.pendingTakes;

/** Includes deleted takes, because undo can restore them. */
const selectKnownTracks = (state, projectId) => [
  ...selectProjectTracks(state, projectId),
  ...selectDeletedTracks(state).filter(track => track.projectId === projectId),
];

export function selectNextTakeName(state, projectId) {
  const takeNumbers = selectKnownTracks(state, projectId)
    .filter(({kind}) => kind === 'recording')
    .map(({name}) => Number(TAKE_NAME_PATTERN.exec(name)?.[1] ?? 0));
  return `Take ${Math.max(takeNumbers.length, ...takeNumbers) + 1}`;
}

export function selectNextTrackOrder(state, projectId) {
  const orders = selectKnownTracks(state, projectId).map(({order}) => order);
  return Math.max(-1, ...orders) + 1;
}
