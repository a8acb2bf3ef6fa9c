import {keepLocalCopy} from '@react-native-documents/picker';

import {getParentDirectory} from '../audio/files/paths';
import {stageFile} from '../audio/import';
import {fromFileUrl} from '../utils/fileUrl';

/**
 * Takes a picked or shared document into the cache before the permission to
 * read `uri` lapses. On iOS `uri` is already the app's own copy, which is moved.
 *
 * @returns {Promise<{path: string, name: string}>}
 */
export async function stageDocument(fileSystem, {uri, name}) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = fromFileUrl(copy.localUri);
  const file = await stageFile(fileSystem, {path, name});
  // The library creates a directory for each call.
  await fileSystem.remove(getParentDirectory(path));
  return file;
}
