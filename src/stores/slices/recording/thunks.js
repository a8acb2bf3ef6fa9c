import {format} from 'date-fns/format';
import {getProjectPath, toAbsolutePath} from '../../../audio/files';
import {
  CAPTURES_DIRECTORY,
  getStagedTakePath,
  importCapture,
  openCapture,
  removeCapture,
  stageCapture,
} from '../../../audio/recording/takeFiles';
import {createId} from '../../../utils/ids';
import {createSerialQueue} from '../../../utils/serialQueue';
import {countRecording} from '../account/thunks';
import {selectProjectById} from '../projects/selectors';
import {createTrack, tracksAdded} from '../tracks';
import {selectTrack} from '../tracks/selectors';
import {recordingReset, takeChanged, takeSettled, takeStarted} from '.';
import {
  selectNextTakeName,
  selectNextTrackOrder,
  selectPendingTakes,
} from './selectors';

/**
 * @typedef {object} SavedTake One of the two properties is set.
 * @property {import('../tracks').Track} [track] Added to the take's project.
 * @property {{path: string, name: string}} [file] A new recording, for Import.
 */

// Recovery can start while a screen that has just unmounted saves the same take.
const runInOrder = createSerialQueue();

const settleTake =
  take =>
  async (dispatch, getState, {fileSystem}) => {
    await removeCapture(fileSystem, take);
    dispatch(takeSettled({takeId: take.id}));
  };

const addTakeTrack = take => async (dispatch, getState, services) => {
  const {fileSystem} = services;
  const {id, projectId, micModelId} = take;
  const capture = await openCapture(fileSystem, take);
  const hasProject = () => Boolean(selectProjectById(getState(), projectId));
  if (!capture || !hasProject()) {
    return null;
  }
  const fileFields = await importCapture(services, take, capture);
  // The Library is in use while a long take is recovered.
  if (!hasProject()) {
    await fileSystem.remove(getProjectPath(fileSystem, projectId));
    return null;
  }
  const track = createTrack({
    ...fileFields,
    id,
    projectId,
    micModelId,
    kind: 'recording',
    name: selectNextTakeName(getState(), projectId),
    order: selectNextTrackOrder(getState(), projectId),
  });
  dispatch(tracksAdded([track]));
  dispatch(countRecording(id));
  return track;
};

const saveProjectTake =
  take =>
  async (dispatch, getState, {flushState}) => {
    // The track exists already if the app was killed just after adding it.
    const track =
      selectTrack(getState(), take.id) ?? (await dispatch(addTakeTrack(take)));
    await flushState();
    await dispatch(settleTake(take));
    return track && {track};
  };

/** The take stays pending until Import has removed the staged file. */
const saveNewRecording = take => async (dispatch, getState, services) => {
  const {fileSystem} = services;
  const capture = await openCapture(fileSystem, take);
  if (capture) {
    await stageCapture(services, take, capture);
    dispatch(countRecording(take.id));
    await removeCapture(fileSystem, take);
  }
  const path = getStagedTakePath(fileSystem, take);
  if (!(await fileSystem.exists(path))) {
    await dispatch(settleTake(take));
    return null;
  }
  const startTime = format(take.createdAt, 'MMM d, h:mm a');
  return {file: {path, name: `Recording ${startTime}.wav`}};
};

/**
 * Resolves with a SavedTake, or with null if the take is discarded. After a
 * failure the take stays pending, and saving it again is safe.
 */
const saveTake = takeId => (dispatch, getState) =>
  runInOrder(() => {
    const take = selectPendingTakes(getState())[takeId];
    if (!take) {
      return null;
    }
    return dispatch(
      take.projectId ? saveProjectTake(take) : saveNewRecording(take),
    );
  });

/**
 * Records and saves one take. Resolves as `session.record` does.
 *
 * @param {object} fields The take's projectId, sampleRate, startMs, micModelId,
 *   hasCountIn and timingOffsetMs.
 */
export const recordTake =
  (session, fields) =>
  (dispatch, getState, {flushState}) => {
    const take = {
      ...fields,
      id: createId(),
      createdAt: new Date().toISOString(),
      preRollMs: 0,
      maxFrameCount: null,
    };
    return session.record(take, {
      add() {
        dispatch(takeStarted(take));
        return flushState();
      },
      update: changes => dispatch(takeChanged({takeId: take.id, changes})),
      save: () => dispatch(saveTake(take.id)),
    });
  };

/**
 * Saves the takes that a crash or a failed save left pending. Never rejects.
 *
 * @returns {Promise<{savedTakes: SavedTake[], failureCount: number}>}
 */
export const recoverTakes =
  () =>
  async (dispatch, getState, {diagnostics}) => {
    const results = [];
    let failureCount = 0;
    for (const takeId of Object.keys(selectPendingTakes(getState()))) {
      try {
        results.push(await dispatch(saveTake(takeId)));
      } catch (error) {
        diagnostics.reportError(error);
        failureCount += 1;
      }
    }
    return {savedTakes: results.filter(Boolean), failureCount};
  };

/** Removes the pending takes with their audio, and resets the preferences. */
export const deleteRecordingData =
  () =>
  (dispatch, getState, {fileSystem}) => {
    dispatch(recordingReset());
    return fileSystem.remove(toAbsolutePath(fileSystem, CAPTURES_DIRECTORY));
  };
