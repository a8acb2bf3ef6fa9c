// Two hours hold some 15,000 beats, too many to persist with every state change.
import {getProjectDirectory, toAbsolutePath} from './paths';
import {writeAtomically} from './writeAtomically';

const getBeatTimesPath = (fileSystem, projectId) =>
  toAbsolutePath(fileSystem, `${getProjectDirectory(projectId)}/beats.json`);

/** @param {number[]} beatTimesMs Ascending. */
export function writeBeatTimes(fileSystem, projectId, beatTimesMs) {
  const path = getBeatTimesPath(fileSystem, projectId);
  return writeAtomically(fileSystem, path, temporaryPath =>
    fileSystem.writeText(temporaryPath, JSON.stringify({beatTimesMs})),
  );
}

/** @returns {Promise<number[]|null>} Null if the project has no beat times. */
export async function readBeatTimes(fileSystem, projectId) {
  const path = getBeatTimesPath(fileSystem, projectId);
  if (!(await fileSystem.exists(path))) {
    return null;
  }
  return JSON.parse(await fileSystem.readText(path)).beatTimesMs;
}
