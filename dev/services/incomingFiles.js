import {stageFile} from '../../src/audio/import';
import {createStagingPath} from '../../src/audio/import/staging';

/** Stages `{name, base64}` as the phone stages a picked or shared file. */
export async function stageBase64File(fileSystem, {name, base64}) {
  const path = await createStagingPath(fileSystem, 'tmp');
  await fileSystem.writeBase64(path, base64);
  return stageFile(fileSystem, {path, name});
}

export function createIncomingFiles(fileSystem) {
  const listeners = new Set();
  const launchFiles = [];

  return {
    subscribe(listener) {
      listeners.add(listener);
      launchFiles.splice(0).forEach(file => listener(file));
      return () => listeners.delete(listener);
    },

    /**
     * Without a subscriber, the file waits for the first, as on a cold start.
     *
     * @param {{name: string, base64: string}} sharedFile
     */
    async simulateShare(sharedFile) {
      const file = await stageBase64File(fileSystem, sharedFile);
      if (listeners.size === 0) {
        launchFiles.push(file);
      }
      listeners.forEach(listener => listener(file));
    },
  };
}
