import {removeTrackFiles} from '../../../audio/files';
import {projectMixChanged} from '../projects';
import {selectProjectById} from '../projects/selectors';
import {trackChanged, trackPurged} from '../tracks';
import {selectDeletedTracks, selectTrack} from '../tracks/selectors';
import {historyCleared, stepRecorded, stepRedone, stepUndone} from '.';
import {selectHasHistory, selectRedoStep, selectUndoStep} from './selectors';

function mapValues(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(key, value)]),
  );
}

/** Reads the current values of the fields that `patch` would overwrite. */
function invertPatch(state, projectId, {settings, tracks}) {
  const project = selectProjectById(state, projectId);
  return {
    settings: mapValues(settings, field => project[field]),
    tracks: mapValues(tracks, (trackId, changes) =>
      mapValues(changes, field => selectTrack(state, trackId)[field]),
    ),
  };
}

function applyPatch(dispatch, projectId, {settings, tracks}) {
  dispatch(projectMixChanged({projectId, changes: settings}));
  for (const [trackId, changes] of Object.entries(tracks)) {
    dispatch(trackChanged({trackId, changes}));
  }
}

/**
 * Applies a patch as one undo step. A patch that changes nothing is ignored.
 *
 * @param {{label: string} & import('.').MixPatch} edit `label` is shown to the user.
 */
export function editMix(projectId, {label, settings = {}, tracks = {}}) {
  return (dispatch, getState) => {
    const after = {settings, tracks};
    const before = invertPatch(getState(), projectId, after);
    if (JSON.stringify(before) !== JSON.stringify(after)) {
      dispatch(stepRecorded({projectId, step: {label, before, after}}));
      applyPatch(dispatch, projectId, after);
    }
  };
}

export function undoMixEdit(projectId) {
  return (dispatch, getState) => {
    const step = selectUndoStep(getState(), projectId);
    if (step) {
      applyPatch(dispatch, projectId, step.before);
      dispatch(stepUndone({projectId}));
    }
  };
}

export function redoMixEdit(projectId) {
  return (dispatch, getState) => {
    const step = selectRedoStep(getState(), projectId);
    if (step) {
      applyPatch(dispatch, projectId, step.after);
      dispatch(stepRedone({projectId}));
    }
  };
}

/**
 * Removes the files and records of deleted takes that no history can restore.
 * A take whose removal fails keeps its record, so the next call retries it.
 */
export function purgeDeletedTakes() {
  return async (dispatch, getState, {fileSystem, diagnostics}) => {
    const takes = selectDeletedTracks(getState()).filter(
      take => !selectHasHistory(getState(), take.projectId),
    );
    for (const take of takes) {
      try {
        await removeTrackFiles(fileSystem, take.filePath);
        dispatch(trackPurged({trackId: take.id}));
      } catch (error) {
        diagnostics.reportError(error);
      }
    }
  };
}

/** Ends a project's editing session, which makes its deletions permanent. */
export function closeMixHistory(projectId) {
  return dispatch => {
    dispatch(historyCleared({projectId}));
    return dispatch(purgeDeletedTakes());
  };
}
