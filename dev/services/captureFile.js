import {toAbsolutePath, writeWavHeader} from '../../src/audio/files';
import {getParentDirectory} from '../../src/audio/files/paths';
import {clamp} from '../../src/utils/clamp';
import {createSerialQueue} from '../../src/utils/serialQueue';
import {encodePcmChannels} from './pcm';

export const CAPTURE_BLOCK_FRAMES = 2048;

/**
 * Starts the file of a recorder stand-in. Its header says that it holds no
 * samples, as on a phone that is killed while recording.
 */
export async function createCaptureFile(fileSystem, {filePath, sampleRate}) {
  const path = toAbsolutePath(fileSystem, filePath);
  const runInOrder = createSerialQueue();
  await fileSystem.makeDirectory(getParentDirectory(path));
  await writeWavHeader(fileSystem, path, {
    sampleRate,
    channelCount: 1,
    frameCount: 0,
  });

  return {
    append(samples) {
      const base64 = encodePcmChannels([
        samples.map(sample => clamp(sample, -1, 1)),
      ]);
      return runInOrder(() => fileSystem.appendBase64(path, base64));
    },
    /** Resolves once every earlier `append` has settled. */
    flush: () => runInOrder(() => {}),
  };
}
