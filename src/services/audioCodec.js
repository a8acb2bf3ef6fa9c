import NativeAudioSupport from '../../specs/NativeAudioSupport';
import {throwIfAborted} from '../utils/abort';

/**
 * @typedef {object} TaskOptions
 * @property {(fraction: number) => void} [onProgress]
 * @property {AbortSignal} [signal] The task rejects once its files are closed.
 */

export function createAudioCodec() {
  let lastTaskId = 0;

  async function runTask({onProgress, signal}, start) {
    throwIfAborted(signal);
    const taskId = ++lastTaskId;
    const cancel = () => NativeAudioSupport.cancelTask(taskId);
    const subscription = NativeAudioSupport.onTaskProgress(event => {
      if (event.taskId === taskId) {
        onProgress?.(event.fraction);
      }
    });
    signal?.addEventListener('abort', cancel);
    try {
      return await start(taskId);
    } catch (error) {
      throwIfAborted(signal);
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancel);
      subscription.remove();
    }
  }

  return {
    /** @returns {Promise<{durationMs: number, isDecodable: boolean}>} */
    probe: path => NativeAudioSupport.probe(path),

    /**
     * @param {TaskOptions & import('../../specs/NativeAudioSupport').DecodeOptions} options
     * @returns {Promise<{channelCount: number, frameCount: number}>}
     */
    decodeToWav: ({onProgress, signal, ...options}) =>
      runTask({onProgress, signal}, taskId =>
        NativeAudioSupport.decodeToWav(taskId, options),
      ),

    /**
     * Encodes a 16-bit WAV file, whose `pcmLayout` comes from `readWavHeader`.
     * `bitRate` is in bits per second. Also takes the TaskOptions.
     */
    encodeToM4a: ({sourcePath, pcmLayout, outputPath, bitRate, ...options}) =>
      runTask(options, taskId =>
        NativeAudioSupport.encodeToM4a(
          taskId,
          sourcePath,
          pcmLayout,
          outputPath,
          bitRate,
        ),
      ),
  };
}
