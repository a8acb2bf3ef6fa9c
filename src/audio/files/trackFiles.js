import {
  getParentDirectory,
  getPeaksPath,
  getSegmentPath,
  toAbsolutePath,
} from './paths';
import {writeAtomically} from './writeAtomically';

/** The most sample data in one file: Android reads no offset past 2 GiB. */
export const MAX_SEGMENT_BYTES = 2_000_000_000;

const DERIVED_SUFFIXES = /(\.(\d+|peaks|tmp))+$/;

/** Lists the existing segments of the WAV file at the absolute `path`. */
export async function listSegmentPaths(fileSystem, path) {
  const paths = [];
  while (await fileSystem.exists(getSegmentPath(path, paths.length))) {
    paths.push(getSegmentPath(path, paths.length));
  }
  return paths;
}

/** Removes a track's segments, peaks and temporary files, given its stored path. */
export async function removeTrackFiles(fileSystem, filePath) {
  const path = toAbsolutePath(fileSystem, filePath);
  const directory = getParentDirectory(path);
  if (!(await fileSystem.exists(directory))) {
    return;
  }
  for (const name of await fileSystem.listDirectory(directory)) {
    const entryPath = `${directory}/${name}`;
    if (entryPath.replace(DERIVED_SUFFIXES, '') === path) {
      await fileSystem.remove(entryPath);
    }
  }
}

/** Copies a track's segments and peaks. Both paths are stored paths. */
export async function copyTrackFiles(fileSystem, filePath, targetFilePath) {
  const sourcePath = toAbsolutePath(fileSystem, filePath);
  const targetPath = toAbsolutePath(fileSystem, targetFilePath);
  const paths = await listSegmentPaths(fileSystem, sourcePath);
  if (await fileSystem.exists(getPeaksPath(sourcePath))) {
    paths.push(getPeaksPath(sourcePath));
  }
  for (const path of paths) {
    const suffix = path.slice(sourcePath.length);
    await writeAtomically(fileSystem, targetPath + suffix, temporaryPath =>
      fileSystem.copy(path, temporaryPath),
    );
  }
}
