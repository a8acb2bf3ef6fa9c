import {hash, randomUUID} from 'node:crypto';
import {startFakeApi} from '.';
import {createApiClient} from '../../src/api/client';
import {getEstimatedProcessingMs} from '../../src/api/estimate';
import {cancelJob, createJob, deleteJob, getJob} from '../../src/api/jobs';
import {
  completeUpload,
  createUpload,
  deleteUpload,
  getUpload,
  putUploadPart,
} from '../../src/api/uploads';
import {toneMedia} from './toneMedia';

let api;
let client;
let audio;

beforeAll(async () => {
  const stem = {type: 'bass', durationMs: 500, sampleRate: 44100};
  audio = (await toneMedia.renderStem(stem)).flac;
});

beforeEach(async () => {
  const installId = randomUUID();
  api = await startFakeApi();
  client = createApiClient({baseUrl: api.url, getInstallId: () => installId});
});

afterEach(() => api.close());

async function uploadContent(content) {
  const {uploadId} = await createUpload(client, {sizeBytes: content.length});
  const body = Uint8Array.from(content).buffer;
  await putUploadPart(client, {uploadId, partNumber: 1, body});
  return completeUpload(client, {uploadId, sha256: hash('sha256', content)});
}

async function startJob() {
  const {uploadId} = await uploadContent(audio);
  const {jobId} = await createJob(client, {uploadId, mode: 'vocals'});
  return {uploadId, jobId};
}

test('reports the parts and the duration of an upload', async () => {
  const {uploadId, durationMs} = await uploadContent(audio);

  expect(durationMs).toBe(500);
  expect(await getUpload(client, {uploadId})).toMatchObject({
    receivedPartNumbers: [1],
  });
});

test('refuses an upload that is not audio', async () => {
  await expect(uploadContent(Buffer.from('text'))).rejects.toMatchObject({
    status: 422,
    errorCode: 'unreadable_audio',
  });
});

test('advances a job with each poll', async () => {
  const job = await startJob();

  expect(await getJob(client, job)).toMatchObject({state: 'processing'});
  expect(await getJob(client, job)).toMatchObject({state: 'done'});
});

test('serves FLAC stems that match their declared hash', async () => {
  api.setProgressPerPoll(100);
  const {stems} = await getJob(client, await startJob());

  const {data} = await client.get(stems[0].url, {responseType: 'arraybuffer'});

  expect(data.subarray(0, 4).toString()).toBe('fLaC');
  expect(hash('sha256', data)).toBe(stems[0].sha256);
});

test.each([
  ['cancelJob', cancelJob],
  ['deleteJob', deleteJob],
  ['deleteUpload', deleteUpload],
])('%s refunds the free split of an unfinished job', async (_, sendRequest) => {
  const job = await startJob();
  expect(api.getUsage().freeSplitsUsed).toBe(1);

  await sendRequest(client, job);

  expect(api.getUsage().freeSplitsUsed).toBe(0);
});

test('refuses a job over the quota until a purchase is verified', async () => {
  api.setUsage({freeSplitsUsed: 2});
  await expect(startJob()).rejects.toMatchObject({errorCode: 'quota_exceeded'});

  await client.put('/entitlement', {
    platform: 'ios',
    productId: 'weekly',
    purchaseToken: `fake:weekly:${Date.now() + 3_600_000}:1`,
  });

  await expect(startJob()).resolves.toHaveProperty('jobId');
});

test('counts a repeated recording once', async () => {
  const url = `/usage/recordings/${randomUUID()}`;
  await client.put(url);
  await client.put(url);

  const {data} = await client.post('/installs');

  expect(data.usage.freeRecordingsUsed).toBe(1);
});

test('estimates the processing time from the duration', async () => {
  expect(await getEstimatedProcessingMs(client, {durationMs: 1000})).toBe(300);
});

test('rejects a request that violates the OpenAPI file', async () => {
  await expect(createUpload(client, {sizeBytes: 0})).rejects.toMatchObject({
    status: 400,
    errorCode: 'invalid_request',
  });
});
