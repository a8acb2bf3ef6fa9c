import {createAppInfo} from './appInfo';
import {createArchive} from './archive';
import {createAudioCodec} from './audioCodec';
import {createAudioEngine} from './audioEngine';
import {createAudioSession} from './audioSession';
import {createBilling} from './billing';
import {createClipboard} from './clipboard';
import {createConfig} from './config';
import {createDiagnostics} from './diagnostics';
import {createDocuments} from './documents';
import {createFileSystem} from './fileSystem';
import {createIncomingFiles} from './incomingFiles';
import {createKeepAwake} from './keepAwake';
import {createLinks} from './links';
import {createMicrophonePermission} from './microphonePermission';
import {createNetwork} from './network';
import {createRecorder} from './recorder';
import {createSharing} from './sharing';
import {createSplashScreen} from './splashScreen';
import {createStorage} from './storage';

/**
 * Everything that the app takes from the platform. An entry point builds it
 * and hands it to App.
 *
 * @typedef {ReturnType<typeof createNativeServices>} Services
 */

export function createNativeServices() {
  const appInfo = createAppInfo();
  const config = createConfig();
  const fileSystem = createFileSystem();
  return {
    appInfo,
    archive: createArchive(),
    audioCodec: createAudioCodec(),
    audioEngine: createAudioEngine(),
    audioSession: createAudioSession(),
    billing: createBilling(config),
    clipboard: createClipboard(),
    config,
    diagnostics: createDiagnostics(config, appInfo),
    documents: createDocuments(fileSystem),
    fileSystem,
    incomingFiles: createIncomingFiles(fileSystem),
    keepAwake: createKeepAwake(),
    links: createLinks(),
    microphonePermission: createMicrophonePermission(),
    network: createNetwork(),
    recorder: createRecorder(),
    sharing: createSharing(config.masteringApp),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
  };
}
