import {stageFile} from '../../../src/audio/import';
import {createStagingPath} from '../../../src/audio/import/staging';
import {downloadFile} from './downloadFile';
import {writeBlob} from './originStorage';

function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'audio/*,.m4a,.aif,.aiff,.aifc,.caf,.flac';
  input.hidden = true;
  // A detached input can be garbage-collected while the chooser is open.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  }).finally(() => input.remove());
}

export function createDocuments(fileSystem) {
  return {
    async pickAudio() {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const path = await createStagingPath(fileSystem, 'tmp');
      await writeBlob(path, file);
      return stageFile(fileSystem, {path, name: file.name});
    },

    async saveFile({path, name}) {
      await downloadFile(path, name);
      return true;
    },
  };
}
