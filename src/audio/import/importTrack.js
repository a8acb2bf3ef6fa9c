import {
  getParentDirectory,
  getPeaksPath,
  getSegmentPath,
  getTemporaryPath,
  toAbsolutePath,
} from '../files/paths';
import {writePeaks} from '../files/peaks';
import {listSegmentPaths, removeTrackFiles} from '../files/trackFiles';
import {framesToMs} from '../graph/units';
import {decodeAudio} from './decodeAudio';

/** Moves the first segment last, so that its presence proves a whole track. */
async function moveSegments(fileSystem, sourcePath, targetPath) {
  const paths = await listSegmentPaths(fileSystem, sourcePath);
  for (let index = paths.length - 1; index >= 0; index--) {
    await fileSystem.move(paths[index], getSegmentPath(targetPath, index));
  }
}

/**
 * Converts an audio file to a track's WAV segments and peaks. The file at
 * `filePath` exists only once all of them do, and a failure leaves none. The
 * source file is kept.
 *
 * @param {object} options
 * @param {string} options.sourcePath Absolute.
 * @param {string} options.filePath The new track's stored path.
 * @param {number} options.sampleRate The project's.
 * @param {boolean} [options.isExcludedFromBackup] For audio that can be made
 *   again, such as a stem.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<{filePath: string, channelCount: number, frameCount: number, durationMs: number}>}
 */
export async function importTrack(services, {filePath, ...options}) {
  const {fileSystem} = services;
  const path = toAbsolutePath(fileSystem, filePath);
  const outputPath = getTemporaryPath(path);
  const peaksPath = getPeaksPath(outputPath);
  // An earlier attempt can have been killed before it cleaned up.
  await removeTrackFiles(fileSystem, filePath);
  await fileSystem.makeDirectory(getParentDirectory(path));
  try {
    const {channelCount, frameCount} = await decodeAudio(services, {
      ...options,
      outputPath,
      peaksPath,
    });
    await writePeaks(fileSystem, filePath, peaksPath);
    await fileSystem.remove(peaksPath);
    await moveSegments(fileSystem, outputPath, path);
    const durationMs = Math.round(framesToMs(frameCount, options.sampleRate));
    return {filePath, channelCount, frameCount, durationMs};
  } catch (error) {
    await removeTrackFiles(fileSystem, filePath);
    throw error;
  }
}
