import {Zip, ZipPassThrough} from 'fflate';

import {throwIfAborted} from '../../src/utils/abort';

const BLOCK_BYTES = 4 * 1024 ** 2;

/** Writes a real zip file through a fileSystem stand-in. */
export function createArchive(fileSystem) {
  async function zip({paths, outputPath, onProgress, signal}) {
    const pendingChunks = [];
    const archive = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      pendingChunks.push(chunk);
    });

    async function flushChunks() {
      throwIfAborted(signal);
      for (const chunk of pendingChunks.splice(0)) {
        await fileSystem.writeBytes(outputPath, chunk, 'end');
      }
    }

    await fileSystem.remove(outputPath);
    for (const [index, path] of paths.entries()) {
      const entry = new ZipPassThrough(path.split('/').pop());
      archive.add(entry);
      const size = await fileSystem.getSize(path);
      for (let position = 0; position < size; position += BLOCK_BYTES) {
        entry.push(await fileSystem.readBytes(path, position, BLOCK_BYTES));
        await flushChunks();
      }
      entry.push(new Uint8Array(0), true);
      onProgress?.((index + 1) / paths.length);
    }
    archive.end();
    await flushChunks();
  }

  return {zip};
}
