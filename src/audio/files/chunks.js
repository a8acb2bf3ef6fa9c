import {getFourCc, readDataView} from './bytes';

// Bounds the walk through a corrupt file, where zeros read as empty chunks.
const MAX_CHUNK_COUNT = 256;

/**
 * @typedef {object} ChunkFormat How a container frames its chunks.
 * @property {number} firstOffset
 * @property {number} headerBytes The four-character ID and the size field.
 * @property {number} alignment Chunk bodies are padded to this many bytes.
 * @property {(header: DataView) => number} getSize
 */

/**
 * Walks a WAV, AIFF or CAF file until it has seen every ID in `chunkIds`.
 *
 * @param {ChunkFormat} format
 * @returns {Promise<Array<{offset: number, size: number}>>} The body of each
 *   chunk, in the order of `chunkIds`, limited to the bytes that are present.
 */
export async function findChunks(fileSystem, path, format, chunkIds) {
  const {firstOffset, headerBytes, alignment, getSize} = format;
  const fileSize = await fileSystem.getSize(path);
  const chunks = new Map();
  let position = firstOffset;
  for (let count = 0; !chunkIds.every(id => chunks.has(id)); count++) {
    const offset = position + headerBytes;
    if (offset > fileSize || count === MAX_CHUNK_COUNT) {
      const missingIds = chunkIds.filter(id => !chunks.has(id));
      throw new Error(`The file has no "${missingIds.join('", "')}" chunk`);
    }
    const header = await readDataView(fileSystem, path, position, headerBytes);
    const size = Math.min(getSize(header), fileSize - offset);
    chunks.set(getFourCc(header, 0), {offset, size});
    position = offset + Math.ceil(size / alignment) * alignment;
  }
  return chunkIds.map(id => chunks.get(id));
}
