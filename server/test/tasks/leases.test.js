import assert from 'node:assert/strict';
import {test} from 'node:test';
import {UnreadableAudioError} from '../../src/audio/probe.js';
import {startConsumer} from '../../src/tasks/consumer.js';
import {
  claimTask,
  completeTask,
  failTask,
  releaseTask,
  renewLease,
} from '../../src/tasks/service.js';
import {fakeProcessor, runUntilAborted} from '../support/fakeProcessor.js';
import {getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {startTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const recording = await createRecording(1);
const server = await startTestServer();
const {context} = server;
const client = server.createClient();

/** Claims a task as a worker would that dies at once. */
async function abandonTask() {
  const {task} = await claimTask(context);
  await server.sweepAfter(`${context.config.leaseDurationMs} ms`);
  return task;
}

/** Runs the job, with `interfere` between its assembly and its completion. */
function runWithRace(interfere) {
  return server.runTasks({
    async assembleStems(request) {
      await interfere();
      return fakeProcessor.assembleStems(request);
    },
  });
}

test('the defaults detect a dead worker well within 60 s', () => {
  const {leaseDurationMs, sweepIntervalMs} = context.config;

  assert.ok(leaseDurationMs + sweepIntervalMs <= 45000);
});

test('a renewed lease keeps the task', async () => {
  await client.createJob(recording);
  const {task} = await claimTask(context);
  await server.advanceTime('1 hour');

  await renewLease(context, task, 0);
  await server.sweepAfter('1 second');

  assert.equal(await claimTask(context), undefined);
});

test('an attempt that lost its lease changes nothing', async () => {
  const {jobId} = await client.createJob(recording);
  const staleTask = await abandonTask();
  await claimTask(context);

  assert.equal(await renewLease(context, staleTask, 1), false);
  assert.equal(await completeTask(context, staleTask, {workMs: 1}), false);
  assert.equal(await failTask(context, staleTask, 'storage_full'), false);

  const {state, progress} = await client.getJob(jobId);
  assert.deepEqual({state, progress}, {state: 'processing', progress: 0});
});

test('a range that kills three workers fails its job', async () => {
  const {jobId} = await client.createJob(recording);

  await abandonTask();
  await abandonTask();
  await abandonTask();

  const job = await client.getJob(jobId);
  assert.equal(getOutcome(job), 'failed: separation_failed');
});

test('handing a task back costs no retry', async () => {
  const {jobId} = await client.createJob(recording);
  for (let count = 0; count < 5; count++) {
    await releaseTask(context, (await claimTask(context)).task);
  }
  await abandonTask();

  await server.runTasks();

  assert.equal(getOutcome(await client.getJob(jobId)), 'done');
});

test('progress does not fall when a range is repeated', async () => {
  const {jobId} = await client.createJob(recording);
  const {task} = await claimTask(context);
  await renewLease(context, task, 0.5);
  await releaseTask(context, task);

  await renewLease(context, (await claimTask(context)).task, 0.1);

  assert.equal((await client.getJob(jobId)).progress, 48);
});

test('the heartbeat publishes the progress of a running range', async () => {
  const {jobId} = await client.createJob(recording);
  const consumer = startConsumer(context, {
    ...fakeProcessor,
    separateRange: runUntilAborted,
  });

  const progress = await waitUntil(
    async () => (await client.getJob(jobId)).progress,
  ).finally(consumer.stop);

  assert.equal(progress, 48);
});

test('unreadable audio fails the job without a retry', async t => {
  const separateRange = t.mock.fn(() =>
    Promise.reject(new UnreadableAudioError()),
  );
  const {jobId} = await client.createJob(recording);

  await server.runTasks({separateRange});

  const job = await client.getJob(jobId);
  assert.equal(getOutcome(job), 'failed: unreadable_audio');
  assert.equal(separateRange.mock.callCount(), 1);
});

test('a completion that races with a cancellation is discarded', async () => {
  const {jobId} = await client.createJob(recording);

  await runWithRace(() => client.cancelJob(jobId));

  assert.equal(getOutcome(await client.getJob(jobId)), 'failed: cancelled');
  assert.equal(await client.countFreeSplits(), 0);
  assert.doesNotMatch((await server.listFiles()).join(), /\.flac/);
});

test('a completion that races with a deletion leaves nothing', async () => {
  const {jobId} = await client.createJob(recording);

  await runWithRace(() => client.fetchBody('DELETE', `/jobs/${jobId}`));
  await server.sweepAfter('10 seconds');

  assert.equal(await client.countFreeSplits(), 0);
  assert.deepEqual(await server.listFiles(), []);
});
