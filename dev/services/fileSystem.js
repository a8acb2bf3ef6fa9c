const DEFAULT_FREE_BYTES = 64 * 1024 ** 3;

/**
 * Builds the fileSystem stand-in on byte-level storage. It is as strict as the
 * stricter phone platform, so that misuse fails in tests.
 */
export function createFileSystemOn(storage) {
  let freeBytes = DEFAULT_FREE_BYTES;

  async function writeBytes(path, bytes, position) {
    if (bytes.length > freeBytes) {
      throw new Error(`ENOSPC: no space for ${bytes.length} bytes in ${path}`);
    }
    await storage.writeBytes(path, bytes, position);
  }

  async function readBase64(path, position, length) {
    const bytes = await storage.readBytes(path, position, length);
    if (length > 0 && bytes.length === 0) {
      throw new Error(`position ${position} is past the end of ${path}`);
    }
    return storage.encodeBase64(bytes);
  }

  async function readText(path) {
    const bytes = await storage.readBytes(path, 0, await storage.getSize(path));
    return new TextDecoder().decode(bytes);
  }

  async function download({url, headers, path, onProgress, signal}) {
    const response = await fetch(url, {headers, signal});
    if (response.ok) {
      let receivedBytes = 0;
      await writeBytes(path, new Uint8Array(0), 'replace');
      const write = async chunk => {
        await writeBytes(path, chunk, 'end');
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes);
      };
      await response.body.pipeTo(new WritableStream({write}));
    }
    return {statusCode: response.status};
  }

  const writeBase64 = (path, data, position) =>
    writeBytes(path, storage.decodeBase64(data), position);

  return {
    documentsDirectory: storage.documentsDirectory,
    cacheDirectory: storage.cacheDirectory,
    exists: storage.exists,
    getSize: storage.getSize,
    getFreeBytes: async () => freeBytes,
    hashSha256: storage.hashSha256,
    makeDirectory: storage.makeDirectory,
    listDirectory: storage.listDirectory,
    readBase64,
    writeBase64: (path, data) => writeBase64(path, data, 'replace'),
    appendBase64: (path, data) => writeBase64(path, data, 'end'),
    overwriteBase64: writeBase64,
    readText,
    writeText: (path, text) =>
      writeBytes(path, new TextEncoder().encode(text), 'replace'),
    move: storage.move,
    copy: storage.copy,
    remove: storage.remove,
    download,

    // For the other stand-ins, which on a phone would open the files natively.
    readBytes: storage.readBytes,
    writeBytes,

    /** Sets the reported free space. A larger single write fails. */
    simulateFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
