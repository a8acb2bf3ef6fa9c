import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDoneJob} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {startTestServer} from '../support/testServer.js';

const recording = await createRecording(1);
const server = await startTestServer();
const client = server.createClient();

/** Sends four different job requests at once and returns the sorted statuses. */
async function requestFourJobs() {
  const uploadIds = await Promise.all(
    [1, 2, 3, 4].map(() => client.uploadFile(recording)),
  );
  const responses = await Promise.all(
    uploadIds.map(uploadId =>
      client.send('POST', '/jobs', {uploadId, mode: 'full'}),
    ),
  );
  return responses.map(response => response.status).sort();
}

test('four concurrent requests create two jobs', async t => {
  const separateRange = t.mock.fn();

  const statuses = await requestFourJobs();
  await server.runTasks({separateRange});

  assert.deepEqual(statuses, [201, 201, 402, 402]);
  assert.equal(separateRange.mock.callCount(), 2);
  assert.equal(await client.countFreeSplits(), 2);
});

test('a subscriber has no limit and uses no free split', async () => {
  await client.purchaseWeeklyPlan();

  assert.deepEqual(await requestFourJobs(), [201, 201, 201, 201]);
  assert.equal(await client.countFreeSplits(), 0);
});

test('concurrent cancellations refund once', async () => {
  await client.createJob(recording);
  const {jobId} = await client.createJob(recording);

  await Promise.all([1, 2, 3].map(() => client.cancelJob(jobId)));

  assert.equal(await client.countFreeSplits(), 1);
});

test('a failure refunds once, also if the job is then deleted', async () => {
  await createDoneJob(server, client, recording);
  const {jobId} = await client.createJob(recording);

  await server.runTasks({separateRange: () => assert.fail('Inference failed')});
  assert.equal(await client.countFreeSplits(), 1);

  await client.fetchBody('DELETE', `/jobs/${jobId}`);
  assert.equal(await client.countFreeSplits(), 1);
});

test('deleting an unfinished job refunds it', async () => {
  const {jobId} = await client.createJob(recording);

  await client.fetchBody('DELETE', `/jobs/${jobId}`);

  assert.equal(await client.countFreeSplits(), 0);
});

test('deleting a finished job does not refund it', async () => {
  const {jobId} = await createDoneJob(server, client, recording);

  await client.fetchBody('DELETE', `/jobs/${jobId}`);

  assert.equal(await client.countFreeSplits(), 1);
});
