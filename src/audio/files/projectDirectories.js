import {getProjectDirectory, PROJECTS_DIRECTORY, toAbsolutePath} from './paths';

/** Resolves with the ID of every project that has a directory. */
export async function listStoredProjectIds(fileSystem) {
  const path = toAbsolutePath(fileSystem, PROJECTS_DIRECTORY);
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

export const getProjectPath = (fileSystem, projectId) =>
  toAbsolutePath(fileSystem, getProjectDirectory(projectId));

export async function getProjectSizeBytes(fileSystem, projectId) {
  const path = getProjectPath(fileSystem, projectId);
  let sizeBytes = 0;
  for (const name of await fileSystem.listDirectory(path)) {
    sizeBytes += await fileSystem.getSize(`${path}/${name}`);
  }
  return sizeBytes;
}
