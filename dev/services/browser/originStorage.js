// Path-based access to the browser's origin private file system (OPFS).

export const documentsDirectory = '/documents';
export const cacheDirectory = '/cache';

// Only a worker can write in place. `createWritable` copies the whole file,
// which would make repeated appends quadratic.
const WRITER_SOURCE = `
onmessage = async ({data: {handle, bytes, position}, ports: [port]}) => {
  let access;
  let failure = null;
  try {
    access = await handle.createSyncAccessHandle();
    if (position === 'replace') access.truncate(0);
    const at = typeof position === 'number' ? position : access.getSize();
    access.write(bytes, {at});
  } catch (error) {
    failure = error;
  }
  access?.close();
  port.postMessage(failure);
};`;

const writer = new Worker(URL.createObjectURL(new Blob([WRITER_SOURCE])));

async function getDirectory(path, {create = false} = {}) {
  let directory = await navigator.storage.getDirectory();
  for (const [depth, name] of path.split('/').slice(1).entries()) {
    directory = await directory.getDirectoryHandle(name, {
      create: create || depth === 0,
    });
  }
  return directory;
}

async function resolveEntry(path) {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: await getDirectory(path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

async function getFileHandle(path, options) {
  const {directory, name} = await resolveEntry(path);
  return directory.getFileHandle(name, options);
}

export async function getFile(path) {
  return (await getFileHandle(path)).getFile();
}

/** A write invalidates every `File` snapshot of its path, hence the lock. */
const withLock = (path, operation) => navigator.locks.request(path, operation);

export const getSize = path =>
  withLock(path, async () => (await getFile(path)).size);

export const readBytes = (path, position = 0, length = Infinity) =>
  withLock(path, async () => {
    const file = await getFile(path);
    const end = Math.min(position + length, file.size);
    return new Uint8Array(await file.slice(position, end).arrayBuffer());
  });

/** @param {number|'end'|'replace'} position */
export const writeBytes = (path, bytes, position = 'replace') =>
  withLock(path, async () => {
    const handle = await getFileHandle(path, {create: true});
    const {port1, port2} = new MessageChannel();
    writer.postMessage({handle, bytes, position}, [port2]);
    await new Promise((resolve, reject) => {
      port1.onmessage = ({data: error}) => (error ? reject(error) : resolve());
    }).finally(() => port1.close());
  });

export async function writeBlob(path, blob) {
  const handle = await getFileHandle(path, {create: true});
  await blob.stream().pipeTo(await handle.createWritable());
}

export function exists(path) {
  // Opening a directory as a file fails with TypeMismatchError.
  return getFileHandle(path).then(
    () => true,
    error => error.name === 'TypeMismatchError',
  );
}

export async function hashSha256(path) {
  const digest = await crypto.subtle.digest('SHA-256', await readBytes(path));
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export async function makeDirectory(path) {
  await getDirectory(path, {create: true});
}

export async function listDirectory(path) {
  return Array.fromAsync((await getDirectory(path)).keys());
}

export async function move(sourcePath, targetPath) {
  const {directory, name} = await resolveEntry(targetPath);
  await (await getFileHandle(sourcePath)).move(directory, name);
}

export async function copy(sourcePath, targetPath) {
  await writeBlob(targetPath, await getFile(sourcePath));
}

export async function remove(path) {
  if (await exists(path)) {
    const {directory, name} = await resolveEntry(path);
    await withLock(path, () => directory.removeEntry(name, {recursive: true}));
  }
}
