import {ApiError} from '../errors.js';
import {findStem, listStems} from './queries.js';

/** Converts a job's stems to the `Stem` of openapi.yaml. */
export async function describeStems(connection, jobId) {
  const stems = await listStems(connection, jobId);
  return stems.map(({type, sizeBytes, sha256}) => {
    const url = `/jobs/${jobId}/stems/${type}`;
    return {type, url, sizeBytes, sha256, peaksUrl: `${url}/peaks`};
  });
}

/** @param {{installId: string, jobId: string, stemType: string}} key */
export async function requireStem({database}, key) {
  const stem = await findStem(database, key);
  if (!stem) {
    throw new ApiError(
      'not_found',
      `No stem has jobId=${key.jobId} and stemType=${key.stemType}`,
    );
  }
  return stem;
}
