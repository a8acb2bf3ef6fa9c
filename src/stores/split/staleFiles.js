import {
  getProjectDirectory,
  PROJECTS_DIRECTORY,
  toAbsolutePath,
} from '../../audio/files';
import {ProjectStatus} from '../../constants/project';
import {selectLoadFailed} from '../slices/device/selectors';
import {selectProjectById} from '../slices/projects/selectors';

async function listEntries(fileSystem, directory) {
  const path = toAbsolutePath(fileSystem, directory);
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

/**
 * Removes the directory of a project that no longer exists, or the partly
 * downloaded stems of a job that the project has given up.
 */
export async function removeStaleFiles({getState, services}, projectId) {
  const {fileSystem} = services;
  const project = selectProjectById(getState(), projectId);
  const directory = getProjectDirectory(projectId);
  if (!project) {
    await fileSystem.remove(toAbsolutePath(fileSystem, directory));
  } else if (project.status !== ProjectStatus.Ready && !project.jobId) {
    for (const name of await listEntries(fileSystem, directory)) {
      const path = `${directory}/${name}`;
      if (path !== project.sourceFile) {
        await fileSystem.remove(toAbsolutePath(fileSystem, path));
      }
    }
  }
}

/** Removes what an import, duplicate, download or delete left when the app was killed. */
export async function removeAllStaleFiles(context) {
  // Without the stored state, every project directory would look stale.
  if (selectLoadFailed(context.getState())) {
    return;
  }
  const {fileSystem} = context.services;
  for (const projectId of await listEntries(fileSystem, PROJECTS_DIRECTORY)) {
    await removeStaleFiles(context, projectId);
  }
}
