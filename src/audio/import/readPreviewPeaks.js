import {readBytes} from '../files/bytes';
import {reducePeaks} from '../files/peaks';
import {decodeAudio} from './decodeAudio';
import {createStagingPath} from './staging';

/**
 * Decodes a file for its waveform alone; no audio is written.
 *
 * @param {{path: string, barCount: number, signal?: AbortSignal}} options
 * @returns {Promise<Uint8Array>} `barCount` heights from 0 to 255.
 */
export async function readPreviewPeaks(services, {path, barCount, signal}) {
  const {fileSystem} = services;
  const peaksPath = await createStagingPath(fileSystem, 'peaks');
  try {
    await decodeAudio(services, {sourcePath: path, peaksPath, signal});
    const peakCount = await fileSystem.getSize(peaksPath);
    const peaks = await readBytes(fileSystem, peaksPath, 0, peakCount);
    return reducePeaks(peaks, 0, peakCount / barCount, barCount);
  } finally {
    await fileSystem.remove(peaksPath);
  }
}
