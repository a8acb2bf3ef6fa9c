import {createCommonServices} from '../common';
import {createNetwork} from '../network';
import {createSharing} from '../sharing';
import {createAudioCodec} from './audioCodec';
import {createAudioEngine} from './audioEngine';
import {createClipboard} from './clipboard';
import {createDocuments} from './documents';
import {createFileSystem} from './fileSystem';
import {createLinks} from './links';
import {createMicrophonePermission} from './microphonePermission';
import {createRecorder} from './recorder';
import {createStorage} from './storage';

/** The stand-ins of Jest tests. `fileSystem.dispose()` removes their files. */
export function createNodeServices({apiUrl} = {}) {
  const audioEngine = createAudioEngine();
  const fileSystem = createFileSystem();
  const common = createCommonServices({
    apiUrl,
    fileSystem,
    storage: createStorage(),
  });
  return {
    ...common,
    audioCodec: createAudioCodec(fileSystem),
    audioEngine,
    clipboard: createClipboard(),
    documents: createDocuments(fileSystem),
    links: createLinks(),
    microphonePermission: createMicrophonePermission(),
    network: createNetwork(),
    recorder: createRecorder({...common, audioEngine}),
    sharing: createSharing(),
  };
}
