import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FAKE_ANALYSIS, fakeProcessor} from '../support/fakeProcessor.js';
import {createDoneJob, downloadStems, getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const recording = await createRecording(1);
const server = await startTestServer();
const client = server.createClient();

function postJob(uploadId, mode = 'vocals') {
  return client.fetchBody('POST', '/jobs', {uploadId, mode});
}

test('a new job is queued and has an estimate', async () => {
  const job = await client.createJob(recording);

  assert.equal(job.state, 'queued');
  assert.equal(job.progress, 0);
  assert.deepEqual(job.stems, []);
  assert.ok(job.estimatedRemainingMs > 0);
});

test('a longer recording has a longer estimate', async () => {
  const song = await client.fetchBody('GET', '/estimate?durationMs=180000');
  const rehearsal = await client.fetchBody(
    'GET',
    '/estimate?durationMs=7200000',
  );

  assert.ok(rehearsal.estimatedProcessingMs > 30 * song.estimatedProcessingMs);
});

test('a done job lists its stems in order, and its analysis', async () => {
  const job = await createDoneJob(server, client, recording);

  assert.equal(job.state, 'done');
  assert.equal(job.progress, 100);
  assert.equal(job.estimatedRemainingMs, null);
  assert.deepEqual(
    job.stems.map(stem => stem.type),
    ['vocals', 'instrumental'],
  );
  assert.deepEqual(job.analysis, FAKE_ANALYSIS);
});

for (const [description, options, expected] of [
  ['the defaults', {mode: 'full'}, ['full', 44100, 'music']],
  [
    'the requested options',
    {sampleRate: 48000, audioType: 'speech'},
    ['vocals', 48000, 'speech'],
  ],
]) {
  test(`the processor receives ${description}`, async t => {
    const assembleStems = t.mock.fn(fakeProcessor.assembleStems);
    await client.createJob(recording, options);

    await server.runTasks({assembleStems});

    const [{mode, sampleRate, audioType}] =
      assembleStems.mock.calls[0].arguments;
    assert.deepEqual([mode, sampleRate, audioType], expected);
  });
}

test('speech requires the vocals mode', async () => {
  await assert.rejects(
    client.createJob(recording, {mode: 'full', audioType: 'speech'}),
    /400.*invalid_request/,
  );
});

test('a job requires a completed upload', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts();

  await assert.rejects(postJob(upload.uploadId), /409.*upload_incomplete/);
});

test('concurrent repeats of a request return one job', async () => {
  const uploadId = await client.uploadFile(recording);

  const jobs = await Promise.all([1, 2, 3].map(() => postJob(uploadId)));

  assert.equal(new Set(jobs.map(job => job.jobId)).size, 1);
  assert.equal(await client.countFreeSplits(), 1);
});

test('repeating the request of a failed job starts a new one', async () => {
  const uploadId = await client.uploadFile(recording);
  const first = await postJob(uploadId);
  await client.cancelJob(first.jobId);

  const second = await postJob(uploadId);

  assert.notEqual(second.jobId, first.jobId);
  assert.equal(second.state, 'queued');
});

test('a cancelled job is never processed', async t => {
  const separateRange = t.mock.fn();
  const {jobId} = await client.createJob(recording);

  const job = await client.cancelJob(jobId);
  await server.runTasks({separateRange});

  assert.equal(getOutcome(job), 'failed: cancelled');
  assert.equal(separateRange.mock.callCount(), 0);
});

test('a done job can be cancelled before its stems are downloaded', async () => {
  const {jobId} = await createDoneJob(server, client, recording);

  const job = await client.cancelJob(jobId);

  assert.equal(getOutcome(job), 'failed: cancelled');
  assert.equal(await client.countFreeSplits(), 0);
});

test('cancelling after every stem was downloaded changes nothing', async () => {
  const job = await createDoneJob(server, client, recording);
  await downloadStems(server, client, job);

  assert.deepEqual(await client.cancelJob(job.jobId), job);
  assert.equal(await client.countFreeSplits(), 1);
});

test('deleting a job removes its stems and its upload', async () => {
  const {jobId} = await createDoneJob(server, client, recording);

  await client.fetchBody('DELETE', `/jobs/${jobId}`);

  assertError(await client.send('GET', `/jobs/${jobId}`), 404, 'not_found');
  assert.deepEqual(await server.listFiles(), []);
});

test('deleting a job keeps an upload that another job needs', async () => {
  const uploadId = await client.uploadFile(recording);
  const {jobId} = await postJob(uploadId, 'vocals');
  await postJob(uploadId, 'full');

  await client.fetchBody('DELETE', `/jobs/${jobId}`);

  assert.deepEqual(await server.listFiles(), [`uploads/${uploadId}`]);
});

test('deleting an upload cancels, refunds and removes its jobs', async () => {
  const uploadId = await client.uploadFile(recording);
  await postJob(uploadId, 'vocals');
  await server.runTasks();
  const {jobId} = await postJob(uploadId, 'full');

  await client.fetchBody('DELETE', `/uploads/${uploadId}`);

  assertError(await client.send('GET', `/jobs/${jobId}`), 404, 'not_found');
  assert.equal(await client.countFreeSplits(), 0);
  assert.deepEqual(await server.listFiles(), []);
});

test("another install's job and stems answer not_found", async () => {
  const owner = server.createClient();
  const {jobId, stems} = await createDoneJob(server, owner, recording);

  const responses = [
    await client.send('GET', `/jobs/${jobId}`),
    await client.send('GET', stems[0].url),
    await client.send('GET', stems[0].peaksUrl),
    await client.send('POST', `/jobs/${jobId}/cancel`),
    await client.send('DELETE', `/jobs/${jobId}`),
  ];

  responses.forEach(response => assertError(response, 404, 'not_found'));
});
