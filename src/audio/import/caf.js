import {getFourCc, readDataView} from '../files/bytes';
import {findChunks} from '../files/chunks';

const DESCRIPTION_BYTES = 32;
const EDIT_COUNT_BYTES = 4;

/** Sample type and byte order, indexed by the two linear PCM format flags. */
const LINEAR_FORMATS = [
  ['s', 'be'],
  ['f', 'be'],
  ['s', 'le'],
  ['f', 'le'],
];
const COMPANDED_ENCODINGS = {alaw: 'alaw', ulaw: 'mulaw'};

const getInt64 = (view, offset) =>
  view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);

const CAF_CHUNKS = {
  firstOffset: 8,
  headerBytes: 12,
  alignment: 1,
  getSize(header) {
    // A size of -1 means that the chunk runs to the end of the file.
    const size = getInt64(header, 4);
    return size < 0 ? Infinity : size;
  },
};

function parseDescription(view) {
  return {
    sampleRate: Math.round(view.getFloat64(0)),
    formatId: getFourCc(view, 8),
    formatFlags: view.getUint32(12),
    bytesPerPacket: view.getUint32(16),
    framesPerPacket: view.getUint32(20),
    channelCount: view.getUint32(24),
  };
}

function getEncoding({formatId, formatFlags, bytesPerPacket, channelCount}) {
  if (formatId !== 'lpcm') {
    return COMPANDED_ENCODINGS[formatId] ?? null;
  }
  const [type, byteOrder] = LINEAR_FORMATS[formatFlags % LINEAR_FORMATS.length];
  const bitDepth = (bytesPerPacket / channelCount) * 8;
  return bitDepth === 8 ? 's8' : `${type}${bitDepth}${byteOrder}`;
}

async function readPacketTableFrameCount(fileSystem, path) {
  const [{offset}] = await findChunks(fileSystem, path, CAF_CHUNKS, ['pakt']);
  // The packet count comes first, then the count of valid frames.
  return getInt64(await readDataView(fileSystem, path, offset + 8, 8), 0);
}

/** @returns {Promise<import('../files/wav').PcmLayout>} */
export async function readCafHeader(fileSystem, path) {
  const [{offset}, dataChunk] = await findChunks(fileSystem, path, CAF_CHUNKS, [
    'desc',
    'data',
  ]);
  const description = parseDescription(
    await readDataView(fileSystem, path, offset, DESCRIPTION_BYTES),
  );
  const {bytesPerPacket, framesPerPacket} = description;
  const dataBytes = dataChunk.size - EDIT_COUNT_BYTES;
  const hasFixedPackets = bytesPerPacket > 0 && framesPerPacket > 0;
  return {
    encoding: getEncoding(description),
    sampleRate: description.sampleRate,
    channelCount: description.channelCount,
    bytesPerFrame: bytesPerPacket,
    dataOffset: dataChunk.offset + EDIT_COUNT_BYTES,
    frameCount: hasFixedPackets
      ? Math.floor(dataBytes / bytesPerPacket) * framesPerPacket
      : await readPacketTableFrameCount(fileSystem, path),
  };
}
