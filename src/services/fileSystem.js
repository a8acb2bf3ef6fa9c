import * as fs from '@dr.pogodin/react-native-fs';

import {createAbortError, throwIfAborted} from '../utils/abort';

const PROGRESS_INTERVAL_MS = 250;
const IDLE_TIMEOUT_MS = 30_000;
// iOS applies this to the whole transfer; the library's default is one hour.
const TRANSFER_TIMEOUT_MS = 24 * 60 * 60 * 1000;

async function remove(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function download({url, headers, path, onProgress, signal}) {
  throwIfAborted(signal);
  let abort;
  const result = new Promise((resolve, reject) => {
    const {jobId, promise} = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      backgroundTimeout: TRANSFER_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten}) => onProgress?.(bytesWritten),
      // When the connection drops, iOS calls this and leaves `promise` pending.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    promise.then(({statusCode}) => resolve({statusCode}), reject);
    abort = () => {
      fs.stopDownload(jobId);
      reject(createAbortError());
    };
  });
  signal?.addEventListener('abort', abort);
  return result.finally(() => signal?.removeEventListener('abort', abort));
}

/**
 * Paths are absolute and have no `file://` prefix. Only `makeDirectory` creates
 * parent directories.
 *
 * @typedef {ReturnType<typeof createFileSystem>} FileSystem
 */
export function createFileSystem() {
  return {
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,

    exists: path => fs.exists(path),
    getSize: async path => (await fs.stat(path)).size,
    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
    hashSha256: path => fs.hash(path, 'sha256'),

    makeDirectory: path => fs.mkdir(path),
    /** Resolves with entry names. Rejects if the directory is absent. */
    listDirectory: path => fs.readdir(path),

    /**
     * `position` must be inside the file and below 2 GiB, the limit on Android.
     * A range that passes the end of the file is shortened.
     */
    async readBase64(path, position, length) {
      // On iOS a length of 0 reads to the end of the file.
      return length === 0 ? '' : fs.read(path, length, position, 'base64');
    },
    writeBase64: (path, data) => fs.writeFile(path, data, 'base64'),
    appendBase64: (path, data) => fs.appendFile(path, data, 'base64'),
    overwriteBase64: (path, data, position) =>
      fs.write(path, data, position, 'base64'),
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => fs.writeFile(path, text, 'utf8'),

    /** Moves one file and replaces the target, which iOS alone would refuse. */
    async move(sourcePath, targetPath) {
      await remove(targetPath);
      await fs.moveFile(sourcePath, targetPath);
    },
    /** Copies one file and replaces the target. */
    async copy(sourcePath, targetPath) {
      await remove(targetPath);
      await fs.copyFile(sourcePath, targetPath);
    },
    /** Removes a file or a directory tree. An absent path is not an error. */
    remove,

    /**
     * Resolves with `{statusCode}` for any HTTP status and writes `path` only
     * for 2xx. A rejection can leave a partial file. `onProgress` receives the
     * number of bytes written.
     */
    download,
  };
}
