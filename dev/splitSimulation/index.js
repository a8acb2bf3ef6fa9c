/* eslint-env jest */
import {getProjectDirectory, toAbsolutePath} from '../../src/audio/files';
import {connectivityChanged} from '../../src/stores/slices/device';
import {selectProjectById} from '../../src/stores/slices/projects/selectors';
import {importProject} from '../../src/stores/slices/projects/thunks';
import {selectProjectTracks} from '../../src/stores/slices/tracks/selectors';
import {createFakeBackend} from '../fakeApi/backend';
import {createNodeServices} from '../services/node';
import {saveState} from '../testing/saveState';
import {startAppProcess} from './appProcess';
import {DURATION_MS, labelMedia, readTrackLabel} from './labelMedia';
import {sendRequest} from './transport';

const PART_SIZE_BYTES = 4;
const SOURCE_TEXT = 'abcdefghijklmnopqrstuvwxyz0123456789-+';
export const PART_COUNT = Math.ceil(SOURCE_TEXT.length / PART_SIZE_BYTES);

const TIME_STEP_MS = 20;
const WAIT_TIMEOUT_MS = 300_000;

/** A Lehmer generator, which makes the backoff jitter reproducible. */
function createSeededRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Advances Jest's fake clock until `predicate` holds. */
export async function advanceUntil(predicate) {
  for (let elapsedMs = 0; !predicate(); elapsedMs += TIME_STEP_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) {
      throw new Error(
        `The predicate is still false after ${WAIT_TIMEOUT_MS} ms`,
      );
    }
    await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
  }
}

async function advanceUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled);
  return promise;
}

/**
 * Runs the real store against the fake API on Jest's fake clock, with one
 * project. Hours pass in milliseconds, and every run is reproducible.
 */
export async function startSplitSimulation() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom());
  const services = createNodeServices({apiUrl: 'http://127.0.0.1'});
  const {fileSystem} = services;
  const reportError = jest
    .spyOn(services.diagnostics, 'reportError')
    .mockImplementation();
  const backend = createFakeBackend({
    media: labelMedia,
    partSizeBytes: PART_SIZE_BYTES,
  });
  let appProcess;
  let projectId;
  let isOnline = true;

  async function send(request) {
    if (!isOnline) {
      throw new Error('The simulated network is offline');
    }
    return sendRequest(backend, request);
  }

  const getState = () => appProcess.store.getState();
  const getProject = () => selectProjectById(getState(), projectId);
  const getTracks = () => selectProjectTracks(getState(), projectId);

  /** Resolves once the action has finished and the state is saved. */
  async function dispatch(action) {
    const result = await advanceUntilSettled(appProcess.store.dispatch(action));
    await advanceUntilSettled(appProcess.store.dispatch(saveState()));
    return result;
  }

  function setOnline(value) {
    isOnline = value;
    appProcess.store.dispatch(connectivityChanged(value));
  }

  /** Kills the app wherever it is, and starts it from what it has saved. */
  async function relaunch() {
    appProcess?.kill();
    appProcess = await advanceUntilSettled(startAppProcess(services, send));
    setOnline(isOnline);
  }

  async function startImport(fields) {
    const sourcePath = `${fileSystem.cacheDirectory}/staged.m4a`;
    await fileSystem.writeText(sourcePath, SOURCE_TEXT);
    const sourceSizeBytes = SOURCE_TEXT.length;
    const options = {
      sourcePath,
      sourceSizeBytes,
      durationMs: DURATION_MS,
      ...fields,
    };
    projectId = (await dispatch(importProject(options))).id;
    return projectId;
  }

  /** Resolves with null when the project's directory does not exist. */
  async function listFiles() {
    const path = toAbsolutePath(fileSystem, getProjectDirectory(projectId));
    return (await fileSystem.exists(path))
      ? fileSystem.listDirectory(path)
      : null;
  }

  await relaunch();
  return {
    api: backend.controls,
    services,
    reportError,
    dispatch,
    getState,
    getProject,
    listFiles,
    relaunch,
    setOnline,
    startImport,
    readTrackLabels: () =>
      Promise.all(getTracks().map(track => readTrackLabel(fileSystem, track))),
    waitForStatus: status => advanceUntil(() => getProject().status === status),
    async dispose() {
      jest.clearAllTimers();
      jest.useRealTimers();
      jest.restoreAllMocks();
      await fileSystem.dispose();
    },
  };
}
