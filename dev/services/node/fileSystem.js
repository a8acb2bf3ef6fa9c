import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createFileSystemOn} from '../fileSystem';

function withDescriptor(path, flags, operation) {
  const descriptor = fs.openSync(path, flags);
  try {
    return operation(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

// Synchronous calls keep the stand-in usable under Jest's fake timers.
const storage = {
  encodeBase64: bytes => bytes.toString('base64'),
  decodeBase64: data => Buffer.from(data, 'base64'),
  exists: async path => fs.existsSync(path),
  getSize: async path => fs.statSync(path).size,
  hashSha256: async path =>
    createHash('sha256').update(fs.readFileSync(path)).digest('hex'),
  makeDirectory: async path => fs.mkdirSync(path, {recursive: true}),
  listDirectory: async path => fs.readdirSync(path),
  move: async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath),
  copy: async (sourcePath, targetPath) =>
    fs.copyFileSync(sourcePath, targetPath),
  remove: async path => fs.rmSync(path, {recursive: true, force: true}),

  async readBytes(path, position, length) {
    const bytes = Buffer.allocUnsafe(length);
    const byteCount = withDescriptor(path, 'r', descriptor =>
      fs.readSync(descriptor, bytes, 0, length, position),
    );
    return bytes.subarray(0, byteCount);
  },

  async writeBytes(path, bytes, position) {
    if (typeof position === 'number') {
      withDescriptor(path, 'r+', descriptor =>
        fs.writeSync(descriptor, bytes, 0, bytes.length, position),
      );
    } else {
      fs.writeFileSync(path, bytes, {flag: position === 'end' ? 'a' : 'w'});
    }
  },
};

/** Creates a file system in a new temporary directory; `dispose` removes it. */
export function createFileSystem() {
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'takeapart-'));
  const documentsDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  fs.mkdirSync(documentsDirectory);
  fs.mkdirSync(cacheDirectory);
  return {
    ...createFileSystemOn({...storage, documentsDirectory, cacheDirectory}),
    dispose: () => storage.remove(rootDirectory),
  };
}
