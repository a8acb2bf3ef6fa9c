import {hash, randomUUID} from 'node:crypto';
import {failJob} from './jobRoutes';
import {getOrRefuse, Refusal} from './responses';

function createUpload({uploads, partSizeBytes}, {body: {sizeBytes}}) {
  const uploadId = randomUUID();
  uploads.set(uploadId, {
    content: Buffer.alloc(sizeBytes),
    partNumbers: new Set(),
    durationMs: null,
  });
  return {status: 201, body: {uploadId, partSizeBytes}};
}

function getUpload({uploads, partSizeBytes}, {params: {uploadId}}) {
  const {partNumbers} = getOrRefuse(uploads, uploadId);
  const receivedPartNumbers = [...partNumbers].sort((a, b) => a - b);
  return {status: 200, body: {uploadId, partSizeBytes, receivedPartNumbers}};
}

function putUploadPart({uploads, partSizeBytes}, {params, body}) {
  const {content, partNumbers} = getOrRefuse(uploads, params.uploadId);
  const partNumber = Number(params.partNumber);
  const offset = (partNumber - 1) * partSizeBytes;
  if (body.length !== Math.min(partSizeBytes, content.length - offset)) {
    throw new Refusal('invalid_part');
  }
  body.copy(content, offset);
  partNumbers.add(partNumber);
  return {status: 204};
}

async function completeUpload(state, {params: {uploadId}, body}) {
  const upload = getOrRefuse(state.uploads, uploadId);
  if (upload.partNumbers.size * state.partSizeBytes < upload.content.length) {
    throw new Refusal('upload_incomplete');
  }
  if (body?.sha256 && body.sha256 !== hash('sha256', upload.content)) {
    upload.partNumbers.clear();
    throw new Refusal('checksum_mismatch');
  }
  upload.durationMs = await state.media.probeDurationMs(upload.content);
  if (upload.durationMs === null) {
    state.uploads.delete(uploadId);
    throw new Refusal('unreadable_audio');
  }
  return {status: 200, body: {uploadId, durationMs: upload.durationMs}};
}

function deleteUpload(state, {params: {uploadId}}) {
  getOrRefuse(state.uploads, uploadId);
  state.uploads.delete(uploadId);
  for (const job of state.jobs.values()) {
    if (job.uploadId === uploadId && job.state !== 'done') {
      failJob(state, job, 'cancelled');
    }
  }
  return {status: 204};
}

export const uploadRoutes = [
  {method: 'post', path: '/uploads', operation: createUpload},
  {method: 'get', path: '/uploads/:uploadId', operation: getUpload},
  {method: 'delete', path: '/uploads/:uploadId', operation: deleteUpload},
  {
    method: 'put',
    path: '/uploads/:uploadId/parts/:partNumber',
    operation: putUploadPart,
  },
  {
    method: 'post',
    path: '/uploads/:uploadId/complete',
    operation: completeUpload,
  },
];
