import {createAppInfo} from './appInfo';
import {createArchive} from './archive';
import {createAudioSession} from './audioSession';
import {createBilling} from './billing';
import {createConfig} from './config';
import {createDiagnostics} from './diagnostics';
import {createIncomingFiles} from './incomingFiles';
import {createKeepAwake} from './keepAwake';
import {createSplashScreen} from './splashScreen';

/** The stand-ins that are the same in a browser and in Node. */
export function createCommonServices({apiUrl, fileSystem, storage}) {
  return {
    appInfo: createAppInfo(),
    archive: createArchive(fileSystem),
    audioSession: createAudioSession(),
    billing: createBilling(storage),
    config: createConfig({apiUrl}),
    diagnostics: createDiagnostics(),
    fileSystem,
    incomingFiles: createIncomingFiles(fileSystem),
    keepAwake: createKeepAwake(),
    splashScreen: createSplashScreen(),
    storage,
  };
}
