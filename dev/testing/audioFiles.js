/* eslint-env jest */
import {createAudioCodec} from '../services/node/audioCodec';
import {runFfmpeg} from '../services/node/ffmpeg';
import {createFileSystem} from '../services/node/fileSystem';

/** Returns an object that holds a new fileSystem and audioCodec in each test. */
export function setUpImportServices() {
  const services = {};
  beforeEach(() => {
    services.fileSystem = createFileSystem();
    services.audioCodec = createAudioCodec(services.fileSystem);
  });
  afterEach(() => services.fileSystem.dispose());
  return services;
}

/**
 * Encodes one second of a 440 Hz tone at half of full scale, in the left channel
 * of a 44.1 kHz stereo file. The extension of `name` selects the container.
 *
 * @returns {string} The absolute path, in the cache directory.
 */
export function createToneFile(fileSystem, name, ...outputOptions) {
  const path = `${fileSystem.cacheDirectory}/${name}`;
  runFfmpeg(
    ['-f', 'lavfi', '-i', 'aevalsrc=0.5*sin(2*PI*440*t)|0:s=44100:d=1'],
    outputOptions,
    path,
  );
  return path;
}

export const encodeSamples = samples =>
  Buffer.from(Int16Array.from(samples).buffer).toString('base64');

export const decodeSamples = base64 => [
  ...new Int16Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer),
];
