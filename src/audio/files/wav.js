import {fromByteArray} from 'base64-js';

import {getFourCc, readDataView, setFourCc} from './bytes';
import {findChunks} from './chunks';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const MAX_CHUNK_BYTES = 0xffffffff;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const EXTENSIBLE_FORMAT_BYTES = 40;

/** Sample encodings by format tag, then by bytes per sample. */
const ENCODINGS = {
  1: {1: 'u8', 2: 's16le', 3: 's24le', 4: 's32le'},
  3: {4: 'f32le', 8: 'f64le'},
  6: {1: 'alaw'},
  7: {1: 'mulaw'},
};

const RIFF_CHUNKS = {
  firstOffset: 12,
  headerBytes: 8,
  alignment: 2,
  getSize(header) {
    // A recorder that was killed leaves 0; RF64 and streamed files use the
    // maximum. Either way the samples run to the end of the file.
    const size = header.getUint32(4, true);
    const isUnknown = size === 0 || size === MAX_CHUNK_BYTES;
    return isUnknown && getFourCc(header, 0) === 'data' ? Infinity : size;
  },
};

/**
 * @typedef {object} PcmLayout Where and how a file stores interleaved samples.
 * @property {string|null} encoding As ffmpeg names raw formats, such as "s16le"
 *   or "f32be". Null if the audio is compressed.
 * @property {number} sampleRate
 * @property {number} channelCount
 * @property {number} bytesPerFrame Meaningful only if `encoding` is set.
 * @property {number} dataOffset In bytes.
 * @property {number} frameCount
 */

/**
 * @param {string} path Absolute.
 * @returns {Promise<PcmLayout>} Rejects if the file is not a WAV file.
 */
export async function readWavHeader(fileSystem, path) {
  const [formatChunk, dataChunk] = await findChunks(
    fileSystem,
    path,
    RIFF_CHUNKS,
    ['fmt ', 'data'],
  );
  const format = await readDataView(
    fileSystem,
    path,
    formatChunk.offset,
    EXTENSIBLE_FORMAT_BYTES,
  );
  const isExtensible = format.getUint16(0, true) === EXTENSIBLE_FORMAT_TAG;
  const formatTag = format.getUint16(isExtensible ? 24 : 0, true);
  const channelCount = format.getUint16(2, true);
  const sampleRate = format.getUint32(4, true);
  const bytesPerSecond = format.getUint32(8, true);
  const blockBytes = format.getUint16(12, true);
  const encoding = ENCODINGS[formatTag]?.[blockBytes / channelCount] ?? null;
  const bytesPerFrame = encoding ? blockBytes : bytesPerSecond / sampleRate;
  return {
    encoding,
    sampleRate,
    channelCount,
    bytesPerFrame,
    dataOffset: dataChunk.offset,
    frameCount: Math.floor(dataChunk.size / bytesPerFrame),
  };
}

/** @returns {Uint8Array} The header of a 16-bit PCM WAV file. */
export function createWavHeader({sampleRate, channelCount, frameCount}) {
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  const dataBytes = frameCount * bytesPerFrame;
  const view = new DataView(new ArrayBuffer(WAV_HEADER_BYTES));
  setFourCc(view, 0, 'RIFF');
  view.setUint32(4, limitChunkSize(WAV_HEADER_BYTES - 8 + dataBytes), true);
  setFourCc(view, 8, 'WAVE');
  setFourCc(view, 12, 'fmt ');
  view.setUint32(16, 16, true); // Chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setFourCc(view, 36, 'data');
  view.setUint32(40, limitChunkSize(dataBytes), true);
  return new Uint8Array(view.buffer);
}

/**
 * Starts a 16-bit WAV file; append the samples with `fileSystem.appendBase64`.
 *
 * @param {string} path Absolute.
 * @param {{sampleRate: number, channelCount: number, frameCount: number}} format
 */
export function writeWavHeader(fileSystem, path, format) {
  return fileSystem.writeBase64(path, fromByteArray(createWavHeader(format)));
}

/**
 * Sets both size fields of a PCM WAV file from the file's length. Use it on
 * a file that ends with its samples, such as a take cut off by a crash.
 *
 * @param {string} path Absolute.
 * @returns {Promise<PcmLayout>}
 */
export async function repairWavHeader(fileSystem, path) {
  const layout = await readWavHeader(fileSystem, path);
  const {bytesPerFrame, dataOffset} = layout;
  const fileSize = await fileSystem.getSize(path);
  const frameCount = Math.floor((fileSize - dataOffset) / bytesPerFrame);
  const dataBytes = frameCount * bytesPerFrame;
  await writeChunkSize(fileSystem, path, 4, dataOffset - 8 + dataBytes);
  await writeChunkSize(fileSystem, path, dataOffset - 4, dataBytes);
  return {...layout, frameCount};
}

function limitChunkSize(size) {
  return Math.min(size, MAX_CHUNK_BYTES);
}

function writeChunkSize(fileSystem, path, position, size) {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, limitChunkSize(size), true);
  return fileSystem.overwriteBase64(path, fromByteArray(bytes), position);
}
