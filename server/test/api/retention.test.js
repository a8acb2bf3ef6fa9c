import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mkdir} from 'node:fs/promises';
import {test} from 'node:test';
import {createDoneJob, downloadStems, getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const recording = await createRecording(1);
const server = await startTestServer();
const client = server.createClient();

test('a job may wait for just under 2 hours', async () => {
  const {jobId} = await client.createJob(recording);

  await server.sweepAfter('115 minutes');

  assert.equal(getOutcome(await client.getJob(jobId)), 'queued');
});

test('a job that waits for 2 hours times out and is refunded', async () => {
  const {jobId} = await client.createJob(recording);

  await server.sweepAfter('2 hours');

  assert.equal(getOutcome(await client.getJob(jobId)), 'failed: timeout');
  assert.equal(await client.countFreeSplits(), 0);
});

test('stems are kept for just under 24 hours', async () => {
  const {stems} = await createDoneJob(server, client, recording);

  await server.sweepAfter('23 hours 55 minutes');

  assert.equal(String(await client.download(stems[0].url)), 'vocals audio');
});

test('after 24 hours only the expired job remains', async () => {
  const {jobId} = await createDoneJob(server, client, recording);

  await server.sweepAfter('24 hours');

  const job = await client.getJob(jobId);
  assert.equal(getOutcome(job), 'failed: expired');
  assert.deepEqual([job.stems, job.analysis], [[], null]);
  assert.deepEqual(await server.listFiles(), []);
});

test('expiry refunds a job with a stem left to download', async () => {
  const job = await createDoneJob(server, client, recording);
  await downloadStems(server, client, {...job, stems: job.stems.slice(1)});

  await server.sweepAfter('24 hours');

  assert.equal(await client.countFreeSplits(), 0);
});

test('expiry does not refund a delivered job', async () => {
  const job = await createDoneJob(server, client, recording);
  await downloadStems(server, client, job);

  await server.sweepAfter('24 hours');
  await client.cancelJob(job.jobId);

  assert.equal(await client.countFreeSplits(), 1);
});

test('an abandoned upload is removed', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts();

  await server.sweepAfter('22 hours');

  assertError(await client.send('GET', upload.path), 404, 'not_found');
  assert.deepEqual(await server.listFiles(), []);
});

test('an old upload is kept while its job is unfinished', async () => {
  const uploadId = await client.uploadFile(recording);
  await server.advanceTime('21 hours 30 minutes');
  await client.fetchBody('POST', '/jobs', {uploadId, mode: 'full'});

  await server.sweepAfter('1 hour');

  assert.deepEqual(await server.listFiles(), [`uploads/${uploadId}`]);
});

test('the sweep removes orphans, but no entry that is not its own', async () => {
  const {scratch} = server.context.storage;
  await mkdir(scratch.getPath(randomUUID()));
  await mkdir(scratch.getPath('lost+found'));

  await server.sweepAfter('10 seconds');

  assert.deepEqual(await server.listFiles(), ['scratch/lost+found']);
  await scratch.remove('lost+found');
});
