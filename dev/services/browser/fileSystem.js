import {fromByteArray, toByteArray} from 'base64-js';

import {createFileSystemOn} from '../fileSystem';
import * as originStorage from './originStorage';

/** Creates a file system whose files survive a page reload. */
export function createFileSystem() {
  return createFileSystemOn({
    ...originStorage,
    encodeBase64: fromByteArray,
    decodeBase64: toByteArray,
  });
}
