import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {toFileUrl} from '../utils/fileUrl';
import {stageDocument} from './stageDocument';

const AUDIO_TYPES = Platform.select({
  ios: [types.audio],
  // Android has no MIME type for CAF, and some providers label m4a as video.
  android: [types.audio, 'application/octet-stream', 'video/mp4'],
});

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

export function createDocuments(fileSystem) {
  return {
    /**
     * @returns {Promise<{path: string, name: string}|null>} A copy in the
     *   cache, or null if the user cancelled.
     */
    async pickAudio() {
      const [picked] = await pick({type: AUDIO_TYPES, mode: 'import'}).catch(
        ignoreCancellation,
      );
      return picked
        ? stageDocument(fileSystem, {uri: picked.uri, name: picked.name ?? ''})
        : null;
    },

    /**
     * Saves a copy where the user chooses. iOS ignores `name` and uses the last
     * component of `path`, so keep the two equal.
     *
     * @returns {Promise<boolean>} False if the user cancelled.
     */
    async saveFile({path, name, mimeType}) {
      const [saved] = await saveDocuments({
        sourceUris: [toFileUrl(path)],
        fileName: name,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (saved?.error) {
        throw new Error(`saveDocuments failed: ${saved.error}`);
      }
      return saved !== undefined;
    },
  };
}
