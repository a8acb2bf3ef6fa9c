import {readWavHeader} from '../files/wav';
import {framesToMs} from '../graph/units';
import {readAiffHeader} from './aiff';
import {readCafHeader} from './caf';
import {detectContainer} from './container';
import {UnreadableAudioError} from './errors';

// Android's decoders read neither AIFF nor CAF. Parsing the header here lets the
// native module read uncompressed samples directly, on both platforms.
const HEADER_READERS = {
  wav: readWavHeader,
  aif: readAiffHeader,
  caf: readCafHeader,
};

// Values outside these limits come from a corrupt header.
const MIN_SAMPLE_RATE = 1000;
const MAX_SAMPLE_RATE = 768_000;
const MAX_CHANNEL_COUNT = 64;

function validateLayout({sampleRate, channelCount}) {
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new Error(`sampleRate ${sampleRate} is out of range`);
  }
  if (!(channelCount >= 1 && channelCount <= MAX_CHANNEL_COUNT)) {
    throw new Error(`channelCount ${channelCount} is out of range`);
  }
}

async function describeAudio({fileSystem, audioCodec}, path) {
  const readHeader = HEADER_READERS[await detectContainer(fileSystem, path)];
  if (!readHeader) {
    return audioCodec.probe(path);
  }
  const layout = await readHeader(fileSystem, path);
  validateLayout(layout);
  const durationMs = framesToMs(layout.frameCount, layout.sampleRate);
  return layout.encoding
    ? {durationMs, isDecodable: true, pcmLayout: layout}
    : audioCodec.probe(path).catch(() => ({durationMs, isDecodable: false}));
}

/**
 * @typedef {object} AudioDescription
 * @property {number} durationMs
 * @property {number} sizeBytes
 * @property {boolean} isDecodable False if only the server can decode the file,
 *   as with compressed CAF or AIFF-C on Android.
 * @property {import('../files/wav').PcmLayout} [pcmLayout] If uncompressed.
 */

/**
 * Reads a file's headers without decoding it.
 *
 * @param {string} path Absolute.
 * @returns {Promise<AudioDescription>}
 * @throws {UnreadableAudioError}
 */
export async function inspectAudio(services, path) {
  try {
    const description = await describeAudio(services, path);
    const durationMs = Math.round(description.durationMs);
    if (!(durationMs > 0 && Number.isFinite(durationMs))) {
      throw new Error(`durationMs is ${durationMs}`);
    }
    const sizeBytes = await services.fileSystem.getSize(path);
    return {...description, durationMs, sizeBytes};
  } catch (cause) {
    throw new UnreadableAudioError('The file holds no readable audio', {cause});
  }
}
