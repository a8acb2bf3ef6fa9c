import {createJob} from '../../api/jobs';
import {
  completeUpload,
  createUpload,
  getUpload,
  putUploadPart,
} from '../../api/uploads';
import {toAbsolutePath} from '../../audio/files';
import {readBytes} from '../../audio/files/bytes';
import {STEM_TYPES_BY_SPLIT_MODE} from '../../constants/project';
import {checkFreeSpace} from '../../utils/freeSpace';
import {createId} from '../../utils/ids';
import {getRequiredBytes} from '../../utils/projects/requiredSpace';
import {syncAccount} from '../slices/account/thunks';
import {
  jobCreated,
  transferProgressed,
  uploadStarted,
} from '../slices/projects';
import {selectProjectTracks} from '../slices/tracks/selectors';
import {sendCleanupRequests} from './serverCleanup';
import {SplitError} from './SplitError';

// Hides the round trip between parts, at the cost of this many parts in memory.
const CONCURRENT_PART_COUNT = 3;

/** Resolves with null once the server has discarded the upload. */
async function findUpload({callApi}, uploadId) {
  try {
    return await callApi(getUpload, {uploadId});
  } catch (error) {
    if (error.status === 404) {
      return null;
    }
    throw error;
  }
}

async function openUpload(context, {uploadId, sourceSizeBytes}) {
  const existingUpload = uploadId && (await findUpload(context, uploadId));
  if (existingUpload) {
    return existingUpload;
  }
  const upload = await context.callApi(createUpload, {
    sizeBytes: sourceSizeBytes,
  });
  return {...upload, receivedPartNumbers: []};
}

async function sendMissingParts(context, project, upload) {
  const {fileSystem} = context.services;
  const {uploadId, partSizeBytes} = upload;
  const sourcePath = toAbsolutePath(fileSystem, project.sourceFile);
  const partCount = Math.ceil(project.sourceSizeBytes / partSizeBytes);
  const receivedPartNumbers = new Set(upload.receivedPartNumbers);
  const queue = Array.from({length: partCount}, (_, index) => index + 1).filter(
    partNumber => !receivedPartNumbers.has(partNumber),
  );

  function reportProgress() {
    const fraction = receivedPartNumbers.size / partCount;
    context.dispatch(transferProgressed({projectId: project.id, fraction}));
  }

  async function drainQueue() {
    while (queue.length > 0) {
      const partNumber = queue.shift();
      const position = (partNumber - 1) * partSizeBytes;
      const bytes = await readBytes(
        fileSystem,
        sourcePath,
        position,
        partSizeBytes,
      );
      await context.callApi(putUploadPart, {
        uploadId,
        partNumber,
        body: bytes.buffer,
      });
      receivedPartNumbers.add(partNumber);
      reportProgress();
    }
  }

  reportProgress();
  await Promise.all(Array.from({length: CONCURRENT_PART_COUNT}, drainQueue));
}

/** A stem that is being restored keeps its track, and so its mix settings. */
function assignStemTrackIds(state, project) {
  const tracks = selectProjectTracks(state, project.id);
  return Object.fromEntries(
    STEM_TYPES_BY_SPLIT_MODE[project.splitMode].map(type => [
      type,
      tracks.find(track => track.stemType === type)?.id ?? createId(),
    ]),
  );
}

async function startJob(context, project, {uploadId, durationMs}) {
  // The server checks the quota, so it must first learn of cancellations and
  // purchases that were made offline.
  await sendCleanupRequests(context);
  await context.dispatch(syncAccount());
  // After a relaunch, only the saved uploadId leads back to this job.
  await context.services.flushState();
  const {id: projectId, splitMode, sampleRate, audioType} = project;
  const {jobId} = await context.callApi(createJob, {
    uploadId,
    mode: splitMode,
    sampleRate,
    audioType,
  });
  const stemTrackIds = assignStemTrackIds(context.getState(), project);
  const createdAt = new Date().toISOString();
  context.dispatch(
    jobCreated({projectId, jobId, createdAt, stemTrackIds, durationMs}),
  );
}

/**
 * Sends the parts that the server lacks, then creates the job. Every request
 * after the first is idempotent, so the step can restart from any point.
 *
 * @param {import('./runSplit').SplitContext} context
 */
export async function uploadSource(context, project) {
  const {fileSystem} = context.services;
  const sourcePath = toAbsolutePath(fileSystem, project.sourceFile);
  if (!(await fileSystem.exists(sourcePath))) {
    throw new SplitError('source_missing', {reusable: 'nothing'});
  }
  await checkFreeSpace(fileSystem, getRequiredBytes(project));

  const upload = await openUpload(context, project);
  const {uploadId} = upload;
  context.dispatch(uploadStarted({projectId: project.id, uploadId}));
  await sendMissingParts(context, project, upload);

  const sha256 = await fileSystem.hashSha256(sourcePath);
  const completedUpload = await context.callApi(completeUpload, {
    uploadId,
    sha256,
  });
  await startJob(context, project, completedUpload);
}
