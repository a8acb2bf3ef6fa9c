import {getFourCc, readDataView} from '../files/bytes';
import {findChunks} from '../files/chunks';

const AIFF_CHUNKS = {
  firstOffset: 12,
  headerBytes: 8,
  alignment: 2,
  getSize: header => header.getUint32(4),
};

// Up to and including the compression type, which only AIFF-C has.
const AIFC_COMMON_BYTES = 22;
const SOUND_HEADER_BYTES = 8;
// With this codec the header counts packets in place of frames.
const IMA4_FRAMES_PER_PACKET = 64;

/** Uncompressed forms whose compression type also fixes the sample size. */
const FIXED_SIZE_FORMATS = {
  'raw ': {encoding: 'u8', sampleBytes: 1},
  alaw: {encoding: 'alaw', sampleBytes: 1},
  ulaw: {encoding: 'mulaw', sampleBytes: 1},
  in24: {encoding: 's24be', sampleBytes: 3},
  in32: {encoding: 's32be', sampleBytes: 4},
  fl32: {encoding: 'f32be', sampleBytes: 4},
  fl64: {encoding: 'f64be', sampleBytes: 8},
};
const INTEGER_BYTE_ORDERS = {none: 'be', twos: 'be', sowt: 'le'};

function getSampleFormat(compressionType, bitDepth) {
  const byteOrder = INTEGER_BYTE_ORDERS[compressionType];
  if (!byteOrder) {
    return FIXED_SIZE_FORMATS[compressionType];
  }
  const sampleBytes = Math.ceil(bitDepth / 8);
  const encoding = sampleBytes === 1 ? 's8' : `s${sampleBytes * 8}${byteOrder}`;
  return {encoding, sampleBytes};
}

/** Reads a positive 80-bit IEEE 754 number to 32 bits of precision. */
function getFloat80(view, offset) {
  const exponent = view.getUint16(offset) - 16_383;
  return view.getUint32(offset + 2) * 2 ** (exponent - 31);
}

/** @returns {Promise<import('../files/wav').PcmLayout>} */
export async function readAiffHeader(fileSystem, path) {
  const read = (position, length) =>
    readDataView(fileSystem, path, position, length);
  const [commonChunk, soundChunk] = await findChunks(
    fileSystem,
    path,
    AIFF_CHUNKS,
    ['COMM', 'SSND'],
  );
  const common = await read(commonChunk.offset, AIFC_COMMON_BYTES);
  const sound = await read(soundChunk.offset, SOUND_HEADER_BYTES);
  const isAifc = getFourCc(await read(8, 4), 0) === 'AIFC';
  const compressionType = isAifc ? getFourCc(common, 18).toLowerCase() : 'none';
  const format = getSampleFormat(compressionType, common.getUint16(6));
  const channelCount = common.getUint16(0);
  const bytesPerFrame = (format?.sampleBytes ?? 0) * channelCount;
  const skippedBytes = SOUND_HEADER_BYTES + sound.getUint32(0);
  const framesPerPacket =
    compressionType === 'ima4' ? IMA4_FRAMES_PER_PACKET : 1;
  const storedFrameCount = format
    ? (soundChunk.size - skippedBytes) / bytesPerFrame
    : Infinity;
  return {
    encoding: format?.encoding ?? null,
    sampleRate: Math.round(getFloat80(common, 8)),
    channelCount,
    bytesPerFrame,
    dataOffset: soundChunk.offset + skippedBytes,
    frameCount: Math.min(
      common.getUint32(2) * framesPerPacket,
      Math.floor(storedFrameCount),
    ),
  };
}
