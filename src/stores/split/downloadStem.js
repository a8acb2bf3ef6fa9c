import {ApiError, isTransientError} from '../../api/client';
import {getProjectDirectory, toAbsolutePath} from '../../audio/files';
import {retryWithBackoff} from './backoff';
import {SplitError} from './SplitError';

// A download restarts from its first byte, so repeating it without a limit
// could use up a mobile data plan.
const MAX_ATTEMPT_COUNT = 3;

/** A project downloads one stem at a time, so one temporary file serves all. */
export const getDownloadPath = (fileSystem, projectId) =>
  toAbsolutePath(fileSystem, `${getProjectDirectory(projectId)}/download.flac`);

async function downloadOnce({services, signal}, {stem, path, onProgress}) {
  const {apiClient, fileSystem} = services;
  const {statusCode} = await fileSystem.download({
    url: apiClient.getUri({url: stem.url}),
    headers: apiClient.getIdentityHeaders(),
    path,
    onProgress: byteCount => onProgress(byteCount / stem.sizeBytes),
    signal,
  });
  if (statusCode !== 200) {
    throw new ApiError({
      message: `The download of stem ${stem.type} answered ${statusCode}`,
      errorCode: 'http_error',
      status: statusCode,
    });
  }
  const isIntact =
    (await fileSystem.getSize(path)) === stem.sizeBytes &&
    (await fileSystem.hashSha256(path)) === stem.sha256;
  if (!isIntact) {
    throw new Error(
      `Stem ${stem.type} does not match its sizeBytes and sha256`,
    );
  }
}

function shouldRetry(error, failureCount) {
  return error instanceof ApiError
    ? isTransientError(error)
    : failureCount < MAX_ATTEMPT_COUNT;
}

/**
 * Downloads a stem's FLAC file to `path` and verifies its size and hash.
 *
 * @param {import('./runSplit').SplitContext} context
 * @param {object} download
 * @param {import('../../api/schema').components['schemas']['Stem']} download.stem
 * @param {string} download.path Absolute.
 * @param {(fraction: number) => void} download.onProgress
 */
export async function downloadStem(context, download) {
  const {signal, onRetryingChange} = context;
  try {
    await retryWithBackoff(() => downloadOnce(context, download), {
      signal,
      shouldRetry,
      onRetryingChange,
    });
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new SplitError('download_failed', {reusable: 'job'});
  }
}
