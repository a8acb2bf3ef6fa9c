import {stageBase64File} from '../incomingFiles';

/** Records each saved file in `savedFiles` as `{path, name, mimeType}`. */
export function createDocuments(fileSystem) {
  const pendingPicks = [];
  const savedFiles = [];

  return {
    savedFiles,

    async pickAudio() {
      const file = pendingPicks.shift();
      return file ? stageBase64File(fileSystem, file) : null;
    },

    async saveFile(file) {
      savedFiles.push(file);
      return true;
    },

    /**
     * Sets the result of the next `pickAudio`, which is otherwise cancelled.
     *
     * @param {{name: string, base64: string}} file
     */
    simulatePick(file) {
      pendingPicks.push(file);
    },
  };
}
