import {NO_COMPRESSION, subscribe, zip} from 'react-native-zip-archive';

import {throwIfAborted} from '../utils/abort';

export function createArchive() {
  return {
    /**
     * Stores `paths` under their base names. Deflate would save little on PCM
     * audio and take several times as long.
     *
     * @param {{paths: string[], outputPath: string, onProgress?: (fraction: number) => void, signal?: AbortSignal}} options
     */
    async zip({paths, outputPath, onProgress, signal}) {
      const subscription = subscribe(({progress}) => onProgress?.(progress));
      try {
        await zip(paths, outputPath, {
          compressionLevel: NO_COMPRESSION,
          signal,
        });
      } catch (error) {
        throwIfAborted(signal);
        throw error;
      } finally {
        subscription.remove();
      }
    },
  };
}
