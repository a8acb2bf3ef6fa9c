import {createCommonServices} from '../common';
import {createAudioCodec} from './audioCodec';
import {createAudioEngine} from './audioEngine';
import {createClipboard} from './clipboard';
import {createDocuments} from './documents';
import {createFileSystem} from './fileSystem';
import {createLinks} from './links';
import {createMicrophonePermission} from './microphonePermission';
import {createNetwork} from './network';
import {createRecorder} from './recorder';
import {createSharing} from './sharing';
import {createStorage} from './storage';

/** The stand-ins of the preview and the end-to-end tests. */
export function createBrowserServices({apiUrl}) {
  const fileSystem = createFileSystem();
  const common = createCommonServices({
    apiUrl,
    fileSystem,
    storage: createStorage(),
  });
  return {
    ...common,
    audioCodec: createAudioCodec(fileSystem),
    audioEngine: createAudioEngine(),
    clipboard: createClipboard(),
    documents: createDocuments(fileSystem),
    links: createLinks(),
    microphonePermission: createMicrophonePermission(),
    network: createNetwork(),
    recorder: createRecorder(fileSystem),
    sharing: createSharing(),
  };
}
