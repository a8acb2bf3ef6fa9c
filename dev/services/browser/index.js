import {createAppInfo} from '../appInfo';
import {createArchive} from '../archive';
import {createAudioSession} from '../audioSession';
import {createBilling} from '../billing';
import {createConfig} from '../config';
import {createDiagnostics} from '../diagnostics';
import {createIncomingFiles} from '../incomingFiles';
import {createKeepAwake} from '../keepAwake';
import {createSplashScreen} from '../splashScreen';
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
  const storage = createStorage();
  return {
    appInfo: createAppInfo(),
    archive: createArchive(fileSystem),
    audioCodec: createAudioCodec(fileSystem),
    audioEngine: createAudioEngine(),
    audioSession: createAudioSession(),
    billing: createBilling(storage),
    clipboard: createClipboard(),
    config: createConfig({apiUrl}),
    diagnostics: createDiagnostics(),
    documents: createDocuments(fileSystem),
    fileSystem,
    incomingFiles: createIncomingFiles(fileSystem),
    keepAwake: createKeepAwake(),
    links: createLinks(),
    microphonePermission: createMicrophonePermission(),
    network: createNetwork(),
    recorder: createRecorder(fileSystem),
    sharing: createSharing(),
    splashScreen: createSplashScreen(),
    storage,
  };
}
