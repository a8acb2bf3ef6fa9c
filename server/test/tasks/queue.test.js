import assert from 'node:assert/strict';
import {basename} from 'node:path';
import {test} from 'node:test';
import {createEstimator} from '../../src/estimates/service.js';
import {planRanges} from '../../src/separation/ranges.js';
import {claimTask, completeTask} from '../../src/tasks/service.js';
import {fakeProcessor} from '../support/fakeProcessor.js';
import {getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {startTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const shortRecording = await createRecording(1);
const longRecording = await createRecording(150);
const server = await startTestServer();
const client = server.createClient();

assert.equal(planRanges(150000).length, 3);

test('a short song overtakes a long recording that has started', async () => {
  await client.createJob(longRecording);
  const order = [];

  await server.runTasks({
    async separateRange({range}) {
      order.push(`${range.index + 1} of ${range.count}`);
      if (order.length === 1) {
        await client.createJob(shortRecording);
      }
    },
    assembleStems(request) {
      order.push(`assembly of ${request.rangeDirectories.length}`);
      return fakeProcessor.assembleStems(request);
    },
  });

  assert.deepEqual(order, [
    '1 of 3',
    '1 of 1',
    'assembly of 1',
    '2 of 3',
    '3 of 3',
    'assembly of 3',
  ]);
});

test('three workers share one job, and one assembles it', async t => {
  const assembleStems = t.mock.fn(fakeProcessor.assembleStems);
  const separateRange = t.mock.fn(() =>
    waitUntil(() => separateRange.mock.callCount() === 3),
  );
  const {jobId} = await client.createJob(longRecording);

  await Promise.all(
    [1, 2, 3].map(() => server.runTasks({separateRange, assembleStems})),
  );

  assert.equal(assembleStems.mock.callCount(), 1);
  assert.equal(getOutcome(await client.getJob(jobId)), 'done');
});

test('a failure repeats only its own range', async t => {
  const separateRange = t.mock.fn();
  const assembleStems = t.mock.fn(fakeProcessor.assembleStems);
  separateRange.mock.mockImplementationOnce(() => assert.fail('Crash'), 1);
  await client.createJob(longRecording);

  await server.runTasks({separateRange, assembleStems});

  const [{rangeDirectories}] = assembleStems.mock.calls[0].arguments;
  assert.deepEqual(
    rangeDirectories.map(directory => basename(directory)),
    ['range-0-attempt-1', 'range-1-attempt-2', 'range-2-attempt-1'],
  );
});

test('progress rises with each finished range', async () => {
  const {jobId} = await client.createJob(longRecording);
  const observed = [];

  await server.runTasks({
    async separateRange() {
      const {state, progress} = await client.getJob(jobId);
      observed.push(`${state} ${progress}`);
    },
  });

  assert.deepEqual(observed, [
    'processing 0',
    'processing 32',
    'processing 64',
  ]);
});

test('a done job keeps no scratch files and no messages', async () => {
  const {database, storage} = server.context;
  await client.createJob(longRecording);

  await server.runTasks();

  assert.deepEqual(await storage.scratch.listIds(), []);
  assert.deepEqual(await database.query('SELECT id FROM pgboss.job'), []);
});

test('a job that cannot fit on the volume is refused at no cost', async () => {
  const uploadId = await client.uploadFile(shortRecording);
  await server.context.database.query('UPDATE uploads SET duration_ms = 1e12');

  await assert.rejects(
    client.fetchBody('POST', '/jobs', {uploadId, mode: 'full'}),
    /507.*storage_full/,
  );
  assert.equal(await client.countFreeSplits(), 0);
});

test('the estimate follows the measured throughput', async () => {
  await client.createJob(longRecording);
  const result = {stems: [], analysis: null};
  for (const workMs of [7000, 8000, 9000, 500]) {
    const {task} = await claimTask(server.context);
    await completeTask(server.context, task, {result, workMs});
  }

  // The API's own estimator may hold a snapshot from before the job.
  const estimator = createEstimator(server.context.database);
  const estimateMs = await estimator.estimateNewJobMs(150000);

  assert.ok(Math.abs(estimateMs - 24500) < 100, `estimateMs=${estimateMs}`);
});
