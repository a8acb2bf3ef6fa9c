import {getEstimatedProcessingMs} from '../../../api/estimate';
import {getExportsDirectory} from '../../../audio/export';
import {
  copyTrackFiles,
  getProjectPath,
  getProjectSizeBytes,
  getTrackFilePath,
  readBeatTimes,
  toAbsolutePath,
  writeBeatTimes,
} from '../../../audio/files';
import {importTrack} from '../../../audio/import';
import {ProjectStatus, SplitMode} from '../../../constants/project';
import {
  checkFreeSpace,
  FREE_SPACE_MARGIN_BYTES,
} from '../../../utils/freeSpace';
import {createId} from '../../../utils/ids';
import {createCopyTitle} from '../../../utils/projects/titles';
import {selectSampleRate} from '../settings/selectors';
import {createTrack, tracksAdded} from '../tracks';
import {selectProjectTracks} from '../tracks/selectors';
import {
  createProject,
  projectAdded,
  projectDeleted,
  splitCancelled,
  splitSkipped,
} from '.';
import {getSourceFile} from './project';
import {selectProjectById} from './selectors';

/**
 * Records `project` only after `writeFiles` has filled its directory and
 * resolved with its tracks. A failure leaves nothing behind.
 */
const addProject =
  (project, writeFiles) =>
  async (dispatch, getState, {fileSystem}) => {
    const directoryPath = getProjectPath(fileSystem, project.id);
    await fileSystem.makeDirectory(directoryPath);
    const tracks = await writeFiles().catch(async error => {
      await fileSystem.remove(directoryPath);
      throw error;
    });
    dispatch(projectAdded(project));
    dispatch(tracksAdded(tracks));
    return project;
  };

async function importOriginalTrack(services, project, options) {
  const id = createId();
  const fileFields = await importTrack(services, {
    ...options,
    filePath: getTrackFilePath(project.id, id),
    sampleRate: project.sampleRate,
  });
  return createTrack({
    ...fileFields,
    id,
    projectId: project.id,
    kind: 'original',
  });
}

/**
 * Creates a project and moves the file at `sourcePath` into it. A project with
 * a split mode starts as a draft, which the split listeners pick up. A failure
 * leaves the file where it was. Resolves with the project.
 *
 * @param {object} options Also title, durationMs, sourceSizeBytes, splitMode
 *   and audioType.
 * @param {string} options.sourcePath Absolute.
 * @param {boolean} [options.isOnlyCopy] Keeps the file at `sourcePath` until the
 *   project is saved, because a launch removes the files of an unsaved project.
 * @param {(fraction: number) => void} [options.onProgress] Of decoding an original.
 * @param {AbortSignal} [options.signal] Aborts decoding an original.
 */
export const importProject =
  ({sourcePath, isOnlyCopy, onProgress, signal, ...fields}) =>
  async (dispatch, getState, services) => {
    const {fileSystem} = services;
    const id = createId();
    const isOriginalOnly = fields.splitMode === SplitMode.None;
    const project = createProject({
      ...fields,
      id,
      sampleRate: selectSampleRate(getState()),
      sourceFile: getSourceFile(id, sourcePath),
      status: isOriginalOnly ? ProjectStatus.Ready : ProjectStatus.Draft,
    });

    async function writeFiles() {
      const decodeOptions = {sourcePath, onProgress, signal};
      const tracks = isOriginalOnly
        ? [await importOriginalTrack(services, project, decodeOptions)]
        : [];
      const transferFile = isOnlyCopy ? fileSystem.copy : fileSystem.move;
      await transferFile(
        sourcePath,
        toAbsolutePath(fileSystem, project.sourceFile),
      );
      return tracks;
    }

    await dispatch(addProject(project, writeFiles));
    if (isOnlyCopy) {
      await services
        .flushState()
        .then(() => fileSystem.remove(sourcePath))
        .catch(services.diagnostics.reportError);
    }
    return project;
  };

/**
 * Makes a failed or cancelled project ready without splitting it: with the
 * tracks it already had, or else with its source as the only track.
 *
 * @param {{projectId: string, signal: AbortSignal}} options
 */
export const openWithoutStems =
  ({projectId, signal}) =>
  async (dispatch, getState, services) => {
    const project = selectProjectById(getState(), projectId);
    if (project.isRestoringStems) {
      dispatch(splitCancelled({projectId}));
      return;
    }
    const sourcePath = toAbsolutePath(services.fileSystem, project.sourceFile);
    const track = await importOriginalTrack(services, project, {
      sourcePath,
      signal,
    });
    dispatch(tracksAdded([track]));
    dispatch(splitSkipped({projectId}));
  };

async function copyProjectFiles(fileSystem, original, copy) {
  const sourcePath = toAbsolutePath(fileSystem, original.sourceFile);
  if (await fileSystem.exists(sourcePath)) {
    await fileSystem.copy(
      sourcePath,
      toAbsolutePath(fileSystem, copy.sourceFile),
    );
  }
  const beatTimesMs = await readBeatTimes(fileSystem, original.id);
  if (beatTimesMs) {
    await writeBeatTimes(fileSystem, copy.id, beatTimesMs);
  }
}

async function copyTracks(fileSystem, tracks, projectId) {
  const copies = [];
  for (const track of tracks) {
    const id = createId();
    const filePath = getTrackFilePath(projectId, id);
    await copyTrackFiles(fileSystem, track.filePath, filePath);
    copies.push({...track, id, projectId, filePath});
  }
  return copies;
}

/**
 * Resolves with a copy of a ready project, which shares no file with the original.
 *
 * @throws {InsufficientSpaceError} Before anything is copied.
 */
export const duplicateProject =
  projectId =>
  (dispatch, getState, {fileSystem}) => {
    const original = selectProjectById(getState(), projectId);
    const tracks = selectProjectTracks(getState(), projectId);
    const id = createId();
    const createdAt = new Date().toISOString();
    const copy = {
      ...original,
      id,
      title: createCopyTitle(original.title),
      createdAt,
      updatedAt: createdAt,
      sourceFile: getSourceFile(id, original.sourceFile),
      stemTrackIds: {},
    };

    async function writeFiles() {
      const sizeBytes = await getProjectSizeBytes(fileSystem, projectId);
      await checkFreeSpace(fileSystem, sizeBytes + FREE_SPACE_MARGIN_BYTES);
      await copyProjectFiles(fileSystem, original, copy);
      const trackCopies = await copyTracks(fileSystem, tracks, id);
      // Absent files are skipped, so a deletion does not fail the copying itself.
      if (!selectProjectById(getState(), projectId)) {
        throw new Error(
          `Project ${projectId} was deleted during its duplication`,
        );
      }
      return trackCopies;
    }
    return dispatch(addProject(copy, writeFiles));
  };

/**
 * Removes a project, its tracks, its files and the cached export, and queues the
 * removal of its server copies. Files that cannot be removed now are removed at
 * the next launch.
 */
export const deleteProject =
  projectId =>
  async (dispatch, getState, {fileSystem, diagnostics, flushState}) => {
    dispatch(projectDeleted({projectId}));
    // On a full disk, saving succeeds only after the files have made room.
    await flushState().catch(() => {});
    try {
      await fileSystem.remove(getProjectPath(fileSystem, projectId));
      await fileSystem.remove(getExportsDirectory(fileSystem));
      await flushState();
    } catch (error) {
      diagnostics.reportError(error);
    }
  };

/** Resolves with whether a stem's file is gone, as after restoring a device backup. */
export const detectMissingStems =
  projectId =>
  async (dispatch, getState, {fileSystem}) => {
    const existenceChecks = selectProjectTracks(getState(), projectId)
      .filter(track => track.kind === 'stem')
      .map(track =>
        fileSystem.exists(toAbsolutePath(fileSystem, track.filePath)),
      );
    return (await Promise.all(existenceChecks)).includes(false);
  };

/** @param {{durationMs: number, signal: AbortSignal}} options */
export const fetchEstimatedProcessingMs =
  options =>
  (dispatch, getState, {apiClient}) =>
    getEstimatedProcessingMs(apiClient, options);
