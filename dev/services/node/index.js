import {createAppInfo} from '../appInfo';
import {createArchive} from '../archive';
import {createAudioSession} from '../audioSession';
import {createBilling} from '../billing';
import {createConfig} from '../config';
import {createDiagnostics} from '../diagnostics';
import {createIncomingFiles} from '../incomingFiles';
import {createKeepAwake} from '../keepAwake';
import {createNetwork} from '../network';
import {createSharing} from '../sharing';
import {createSplashScreen} from '../splashScreen';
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
  const audioSession = createAudioSession();
  const fileSystem = createFileSystem();
  const storage = createStorage();
  return {
    appInfo: createAppInfo(),
    archive: createArchive(fileSystem),
    audioCodec: createAudioCodec(fileSystem),
    audioEngine,
    audioSession,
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
    recorder: createRecorder({audioEngine, audioSession, fileSystem}),
    sharing: createSharing(),
    splashScreen: createSplashScreen(),
    storage,
  };
}
