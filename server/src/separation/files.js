import {createHash, randomUUID} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import PQueue from 'p-queue';

const HASH_CHUNK_BYTES = 1024 * 1024;

const queuesByPath = new Map();

/** Returns the SHA-256 of the file at `path`, in hexadecimal. */
export async function hashFile(path) {
  const hash = createHash('sha256');
  await pipeline(
    createReadStream(path, {highWaterMark: HASH_CHUNK_BYTES}),
    hash,
  );
  return hash.digest('hex');
}

async function createMissingFile(path, writeContent) {
  if (existsSync(path)) {
    return;
  }
  await mkdir(dirname(path), {recursive: true});
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    await writeContent(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

/**
 * Creates `path` atomically unless it exists. Calls in one process are serialized,
 * but racing processes each write a copy, so `writeContent` must always produce
 * the same content.
 *
 * @param {string} path
 * @param {(temporaryPath: string) => Promise<void>} writeContent
 */
export function createFileOnce(path, writeContent) {
  if (!queuesByPath.has(path)) {
    const queue = new PQueue({concurrency: 1});
    queue.on('idle', () => queuesByPath.delete(path));
    queuesByPath.set(path, queue);
  }
  return queuesByPath
    .get(path)
    .add(() => createMissingFile(path, writeContent));
}
