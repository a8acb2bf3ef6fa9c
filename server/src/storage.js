import {mkdir, readdir, rm, statfs} from 'node:fs/promises';
import {join} from 'node:path';
import {ApiError} from './errors.js';
import {isUuid} from './uuid.js';

/** A directory with one entry per database row, named by the row's ID. */
async function openArea(directory) {
  await mkdir(directory, {recursive: true});
  const getPath = (id, ...names) => join(directory, id, ...names);
  return {
    getPath,
    listIds: async () => (await readdir(directory)).filter(isUuid),
    // Retries cover a cancelled task that is still writing into the entry.
    remove: id =>
      rm(getPath(id), {recursive: true, force: true, maxRetries: 3}),
  };
}

/** Opens the volume that every API and worker process shares. */
export async function openStorage(directory) {
  return {
    /** One file per upload. */
    uploads: await openArea(join(directory, 'uploads')),
    /** One directory per unfinished job. */
    scratch: await openArea(join(directory, 'scratch')),
    /** One directory per job that is being assembled or is done. */
    stems: await openArea(join(directory, 'stems')),

    /** Refuses work that cannot fit before it fills the volume for others. */
    async requireFreeBytes(requiredBytes) {
      const {bavail, bsize} = await statfs(directory);
      if (bavail * bsize < requiredBytes) {
        throw new ApiError(
          'storage_full',
          `The storage volume has no space for requiredBytes=${requiredBytes}`,
        );
      }
    },
  };
}

export function isStorageFullError(error) {
  return error.code === 'ENOSPC' || error.code === 'EDQUOT';
}
