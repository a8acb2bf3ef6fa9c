import {writeFile} from 'node:fs/promises';
import PQueue from 'p-queue';
import getRawBody from 'raw-body';
import {probeAudio, UnreadableAudioError} from '../audio/probe.js';
import {ApiError} from '../errors.js';
import {upsertInstall} from '../installs/queries.js';
import {hashFile} from '../separation/files.js';
import {countParts, locatePart, writePart} from './parts.js';
import * as queries from './queries.js';

// About the time in which a phone finishes one of its open uploads.
const OPEN_UPLOAD_RETRY_SECONDS = 30;

// A check reads the whole file and starts ffmpeg, so a burst must take turns.
const checkQueue = new PQueue({concurrency: 8});

/** @typedef {{installId: string, uploadId: string}} UploadKey */

async function checkOpenUploadLimits(transaction, limits, client) {
  const counts = await queries.countOpenUploads(transaction, client);
  for (const scope of ['install', 'address']) {
    if (counts[scope] >= limits[scope]) {
      throw new ApiError(
        'too_many_uploads',
        `This ${scope} has reached the limit of ${limits[scope]} open uploads`,
        {retryAfterSeconds: OPEN_UPLOAD_RETRY_SECONDS},
      );
    }
  }
}

/** @param {{installId: string, clientAddress: string}} client */
export async function createUpload(context, client, sizeBytes) {
  const {config, database, storage} = context;
  const {maxUploadBytes, maxOpenUploads, partSizeBytes} = config;
  if (sizeBytes > maxUploadBytes) {
    throw new ApiError(
      'file_too_large',
      `sizeBytes=${sizeBytes} exceeds the limit of ${maxUploadBytes}`,
    );
  }
  await storage.requireFreeBytes(sizeBytes);
  const upload = await database.transact(async transaction => {
    await upsertInstall(transaction, client.installId);
    await checkOpenUploadLimits(transaction, maxOpenUploads, client);
    return queries.insertUpload(transaction, {
      ...client,
      sizeBytes,
      partSizeBytes,
    });
  });
  await writeFile(storage.uploads.getPath(upload.id), '');
  return {uploadId: upload.id, partSizeBytes};
}

/** @param {UploadKey} key */
export async function requireUpload(connection, key) {
  const upload = await queries.findUpload(connection, key);
  if (!upload) {
    throw new ApiError('not_found', `No upload has uploadId=${key.uploadId}`);
  }
  return upload;
}

export function isCompleted(upload) {
  return upload.durationMs !== null;
}

export async function getUploadStatus({database}, key) {
  const upload = await requireUpload(database, key);
  return {
    uploadId: upload.id,
    partSizeBytes: upload.partSizeBytes,
    receivedPartNumbers: await queries.listPartNumbers(database, upload.id),
  };
}

/** Reads exactly `length` bytes, and stops reading a body that has more. */
function readPartBody(body, partNumber, length) {
  return getRawBody(body, {length, limit: length}).catch(cause => {
    throw new ApiError(
      'invalid_part',
      `partNumber=${partNumber} must hold exactly ${length} bytes`,
      {cause},
    );
  });
}

/** @param {{partNumber: number, body: import('node:stream').Readable}} part */
export async function storePart({database, storage}, key, {partNumber, body}) {
  const upload = await requireUpload(database, key);
  if (partNumber > countParts(upload)) {
    throw new ApiError(
      'invalid_part',
      `partNumber=${partNumber} exceeds partCount=${countParts(upload)}`,
    );
  }
  const {offset, length} = locatePart(upload, partNumber);
  const bytes = await readPartBody(body, partNumber, length);
  // While the body arrived, the upload may have been deleted or completed. A
  // late repeat must not change a file that has been checked.
  if (!isCompleted(await requireUpload(database, key))) {
    await writePart(storage.uploads.getPath(upload.id), offset, bytes);
    await queries.insertPart(database, upload.id, partNumber);
  }
}

async function checkPartCount({database}, upload) {
  const partNumbers = await queries.listPartNumbers(database, upload.id);
  if (partNumbers.length < countParts(upload)) {
    throw new ApiError(
      'upload_incomplete',
      `Received ${partNumbers.length} of ${countParts(upload)} parts`,
    );
  }
}

async function checkChecksum({database, storage}, upload, expectedSha256) {
  const sha256 = await hashFile(storage.uploads.getPath(upload.id));
  if (sha256 !== expectedSha256.toLowerCase()) {
    // Any part may be the corrupt one.
    await queries.deleteParts(database, upload.id);
    throw new ApiError(
      'checksum_mismatch',
      `The received file has sha256=${sha256}, expected ${expectedSha256}`,
    );
  }
}

async function probeUpload(context, upload) {
  try {
    return await probeAudio(context.storage.uploads.getPath(upload.id));
  } catch (error) {
    if (error instanceof UnreadableAudioError) {
      await deleteUnusedUpload(context, upload.id);
      throw new ApiError(
        'unreadable_audio',
        'The file holds no audio in a supported format',
      );
    }
    throw error;
  }
}

async function checkUpload(context, key, expectedSha256) {
  const upload = await requireUpload(context.database, key);
  if (isCompleted(upload)) {
    return {uploadId: upload.id, durationMs: upload.durationMs};
  }
  await checkPartCount(context, upload);
  if (expectedSha256) {
    await checkChecksum(context, upload, expectedSha256);
  }
  const {durationMs} = await probeUpload(context, upload);
  await queries.setDuration(context.database, upload.id, durationMs);
  return {uploadId: upload.id, durationMs};
}

export function completeUpload(context, key, expectedSha256) {
  return checkQueue.add(() => checkUpload(context, key, expectedSha256));
}

/** Deletes the upload unless an unfinished or done job was made from it. */
export async function deleteUnusedUpload({database, storage}, uploadId) {
  const isDeleted = await database.transact(async transaction => {
    await queries.lockUpload(transaction, uploadId);
    return queries.deleteUploadWithoutJobs(transaction, uploadId);
  });
  if (isDeleted) {
    await storage.uploads.remove(uploadId);
  }
}
