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
  const pendingBlocks = [];
  await fileSystem.makeDirectory(getParentDirectory(path));
  await writeWavHeader(fileSystem, path, {
    sampleRate,
    channelCount: 1,
    frameCount: 0,
  });

  /** One write a block would fall ever further behind in a busy browser. */
  async function writePendingBlocks() {
    const samples = pendingBlocks
      .splice(0)
      .flatMap(block => Array.from(block, sample => clamp(sample, -1, 1)));
    if (samples.length > 0) {
      await fileSystem.appendBase64(path, encodePcmChannels([samples]));
    }
  }

  return {
    append(block) {
      pendingBlocks.push(block);
      return runInOrder(writePendingBlocks);
    },
    /** Resolves once every earlier `append` has settled. */
    flush: () => runInOrder(() => {}),
  };
}
