import {getEstimatedProcessingMs} from '../../../api/estimate';
import {
  copyTrackFiles,
  getProjectDirectory,
  getTrackFilePath,
  readBeatTimes,
  toAbsolutePath,
  writeBeatTimes,
} from '../../../audio/files';
import {importTrack} from '../../../audio/import';
import {ProjectStatus, SplitMode} from '../../../constants/project';
import {createId} from '../../../utils/ids';
import {createCopyTitle} from '../../../utils/projects/titles';
import {selectSampleRate} from '../settings/selectors';
import {createTrack, tracksAdded} from '../tracks';
import {selectProjectTracks} from '../tracks/selectors';
import {createProject, projectAdded, projectDeleted} from '.';
import {getSourceFile} from './project';
import {selectProjectById} from './selectors';

const getDirectoryPath = (fileSystem, projectId) =>
  toAbsolutePath(fileSystem, getProjectDirectory(projectId));

/**
 * Records `project` only after `writeFiles` has filled its directory and
 * resolved with its tracks. A failure leaves nothing behind.
 */
const addProject =
  (project, writeFiles) =>
  async (dispatch, getState, {fileSystem}) => {
    const directoryPath = getDirectoryPath(fileSystem, project.id);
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
 * @param {(fraction: number) => void} [options.onProgress] Of decoding an original.
 * @param {AbortSignal} [options.signal] Aborts decoding an original.
 */
export const importProject =
  ({sourcePath, onProgress, signal, ...fields}) =>
  (dispatch, getState, services) => {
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
      await fileSystem.move(
        sourcePath,
        toAbsolutePath(fileSystem, project.sourceFile),
      );
      return tracks;
    }
    return dispatch(addProject(project, writeFiles));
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
 * Copies a ready project. The copy shares no file and no server resource with
 * the original. Resolves with the copy.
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
      uploadId: null,
      jobId: null,
      stemTrackIds: {},
    };

    async function writeFiles() {
      await copyProjectFiles(fileSystem, original, copy);
      return copyTracks(fileSystem, tracks, id);
    }
    return dispatch(addProject(copy, writeFiles));
  };

/**
 * Removes a project, its tracks and its files, and queues the removal of its
 * server copies. Files that cannot be removed now are removed at the next launch.
 */
export const deleteProject =
  projectId =>
  async (dispatch, getState, {fileSystem, diagnostics, flushState}) => {
    dispatch(projectDeleted({projectId}));
    await flushState();
    try {
      await fileSystem.remove(getDirectoryPath(fileSystem, projectId));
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
