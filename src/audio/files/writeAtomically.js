import {getParentDirectory, getTemporaryPath} from './paths';

/**
 * Lets `write` fill a temporary file, then renames that file to `path`, so that
 * `path` never holds partial content. Creates the parent directory. A failure
 * removes the temporary file.
 *
 * @param {string} path Absolute.
 * @param {(temporaryPath: string) => Promise<unknown>} write
 */
export async function writeAtomically(fileSystem, path, write) {
  const temporaryPath = getTemporaryPath(path);
  await fileSystem.makeDirectory(getParentDirectory(path));
  try {
    await write(temporaryPath);
    await fileSystem.move(temporaryPath, path);
  } catch (error) {
    await fileSystem.remove(temporaryPath);
    throw error;
  }
}
