import {
  getProjectPath,
  getTrackFilePath,
  listStoredProjectIds,
  removeTrackFiles,
} from '../../audio/files';
import {ProjectStatus} from '../../constants/project';
import {selectLoadFailed} from '../slices/device/selectors';
import {selectProjectById} from '../slices/projects/selectors';
import {selectTrack} from '../slices/tracks/selectors';
import {getDownloadPath} from './downloadStem';

async function removeUnrecordedStems({getState, services}, project) {
  const {fileSystem} = services;
  for (const trackId of Object.values(project.stemTrackIds)) {
    if (!selectTrack(getState(), trackId)) {
      await removeTrackFiles(fileSystem, getTrackFilePath(project.id, trackId));
    }
  }
  await fileSystem.remove(getDownloadPath(fileSystem, project.id));
}

/**
 * Removes the directory of a project that no longer exists, or the partly
 * downloaded stems of a job that the project has given up.
 */
export async function removeStaleFiles(context, projectId) {
  const {fileSystem} = context.services;
  const project = selectProjectById(context.getState(), projectId);
  if (!project) {
    await fileSystem.remove(getProjectPath(fileSystem, projectId));
  } else if (project.status !== ProjectStatus.Ready && !project.jobId) {
    await removeUnrecordedStems(context, project);
  }
}

/** Removes what an import, duplicate, download or delete left when the app was killed. */
export async function removeAllStaleFiles(context) {
  // Without the stored state, every project directory would look stale.
  if (selectLoadFailed(context.getState())) {
    return;
  }
  const {fileSystem} = context.services;
  for (const projectId of await listStoredProjectIds(fileSystem)) {
    await removeStaleFiles(context, projectId);
  }
}
