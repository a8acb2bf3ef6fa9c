import {getFourCc, readDataView} from '../files/bytes';

const SIGNATURE_BYTES = 8;
const CONTAINERS_BY_SIGNATURE = {
  RIFF: 'wav',
  RF64: 'wav',
  FORM: 'aif',
  caff: 'caf',
  fLaC: 'flac',
};

/**
 * Identifies a container by content, because a file's name can be wrong.
 *
 * @returns {Promise<string|null>} The container's usual extension. Null for
 *   anything else, including MP3, which has no signature of its own.
 */
export async function detectContainer(fileSystem, path) {
  if ((await fileSystem.getSize(path)) < SIGNATURE_BYTES) {
    return null;
  }
  const signature = await readDataView(fileSystem, path, 0, SIGNATURE_BYTES);
  return getFourCc(signature, 4) === 'ftyp'
    ? 'm4a'
    : (CONTAINERS_BY_SIGNATURE[getFourCc(signature, 0)] ?? null);
}
