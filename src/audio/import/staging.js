import {createId} from '../../utils/ids';
import {detectContainer} from './container';

// Formats that a platform may decode although `detectContainer` does not know
// them. FLAC is among them because an ID3 tag can hide its signature.
const OTHER_EXTENSION_PATTERN = /\.(aac|amr|flac|ogg|opus|webm)$/;
// The one accepted format without a signature.
const DEFAULT_EXTENSION = 'mp3';

/** Holds picked and shared files until they become projects. */
export const getStagingDirectory = fileSystem =>
  `${fileSystem.cacheDirectory}/imports`;

/** Returns an unused path in the staging directory, which it creates. */
export async function createStagingPath(fileSystem, extension) {
  const directory = getStagingDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  return `${directory}/${createId()}.${extension}`;
}

/**
 * Moves a received file to the staging directory. The user's file name stays
 * out of the path, and the extension follows the content, because iOS selects
 * its parser by extension.
 *
 * @param {{path: string, name: string}} file
 * @returns {Promise<{path: string, name: string}>}
 */
export async function stageFile(fileSystem, {path, name}) {
  const extension =
    (await detectContainer(fileSystem, path)) ??
    name.toLowerCase().match(OTHER_EXTENSION_PATTERN)?.[1] ??
    DEFAULT_EXTENSION;
  const stagedPath = await createStagingPath(fileSystem, extension);
  await fileSystem.move(path, stagedPath);
  return {path: stagedPath, name};
}
