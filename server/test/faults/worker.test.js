import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {computeSha256} from '../support/apiClient.js';
import {startDeployment} from '../support/deployment.js';
import {getOutcome} from '../support/jobs.js';
import {waitForExit} from '../support/processes.js';
import {createRecording} from '../support/recordings.js';
import {waitUntil} from '../support/waitUntil.js';

const SHORT_LEASE = {variables: {LEASE_DURATION_MS: 5000}};
const UNEXPIRING_LEASE = {variables: {LEASE_DURATION_MS: 24 * 3600000}};
const BELOW_FFMPEG_TIMEOUT = {timeoutMs: 45000};

const recording = await createRecording(1);

/** Asserts one intact set of stems, paid for with one free split. */
async function assertDoneOnce({client, listFiles}, jobId) {
  const job = await client.waitForJob(jobId);
  assert.equal(getOutcome(job), 'done');
  for (const stem of job.stems) {
    assert.equal(computeSha256(await client.download(stem.url)), stem.sha256);
  }
  const stemPaths = (await listFiles()).filter(path => path.endsWith('.flac'));
  assert.equal(stemPaths.length, 2);
  assert.equal(await client.countFreeSplits(), 1);
}

// The first test idles for ffmpeg's 60 s timeout, so the others run beside it.
describe('worker processes', {concurrency: 2}, () => {
  test('a hung ffmpeg is killed and its range is repeated', async t => {
    const deployment = await startDeployment(t);

    const {jobId, ffmpegPid} = await deployment.startBlockedJob(recording);

    await waitForExit(ffmpegPid);
    await assertDoneOnce(deployment, jobId);
  });

  test('a crashing ffmpeg fails the job and refunds it', async t => {
    const {client, ffmpeg, startWorker} = await startDeployment(t);
    await startWorker();
    await ffmpeg.failEveryRun();

    const {jobId} = await client.createJob(recording);

    const job = await client.waitForJob(jobId);
    assert.equal(getOutcome(job), 'failed: separation_failed');
    assert.equal(await client.countFreeSplits(), 0);
  });

  test('after SIGKILL another worker resumes the job', async t => {
    const deployment = await startDeployment(t, SHORT_LEASE);
    const {worker, jobId} = await deployment.startBlockedJob(recording);

    await worker.stop('SIGKILL');
    await deployment.startWorker();

    await assertDoneOnce(deployment, jobId);
  });

  test('SIGTERM hands work back without waiting for the lease', async t => {
    const deployment = await startDeployment(t, UNEXPIRING_LEASE);
    const {worker, jobId} = await deployment.startBlockedJob(recording);

    const exitCode = await worker.stop('SIGTERM');
    await deployment.startWorker();

    assert.equal(exitCode, 0);
    await assertDoneOnce(deployment, jobId);
  });

  test('a worker that was suspended past its lease writes nothing', async t => {
    const deployment = await startDeployment(t, SHORT_LEASE);
    const {worker, jobId} = await deployment.startBlockedJob(recording);
    process.kill(worker.pid, 'SIGSTOP');
    await deployment.startWorker();
    await deployment.client.waitForJob(jobId);

    await deployment.ffmpeg.unblock();
    process.kill(worker.pid, 'SIGCONT');

    await worker.waitForLog('Task stopped');
    await assertDoneOnce(deployment, jobId);
  });

  test("cancelling stops the job's ffmpeg and frees the worker", async t => {
    const deployment = await startDeployment(t);
    const {jobId, ffmpegPid} = await deployment.startBlockedJob(recording);

    await deployment.client.cancelJob(jobId);

    await waitForExit(ffmpegPid, BELOW_FFMPEG_TIMEOUT);
    const nextJob = await deployment.client.createJob(recording);
    await assertDoneOnce(deployment, nextJob.jobId);
  });

  test('deleting a running job refunds it and leaves no file', async t => {
    const {client, ffmpeg, listFiles, startBlockedJob} =
      await startDeployment(t);
    const {worker, jobId} = await startBlockedJob(recording);

    await client.fetchBody('DELETE', `/jobs/${jobId}`);
    await ffmpeg.unblock();

    await worker.waitForLog('Task stopped');
    await waitUntil(async () => (await listFiles()).length === 0);
    assert.equal(await client.countFreeSplits(), 0);
  });

  test('a running job is stopped and refunded at 2 hours', async t => {
    const {client, advanceTime, startBlockedJob} = await startDeployment(
      t,
      UNEXPIRING_LEASE,
    );
    const {jobId, ffmpegPid} = await startBlockedJob(recording);

    await advanceTime('2 hours');

    await waitForExit(ffmpegPid, BELOW_FFMPEG_TIMEOUT);
    assert.equal(getOutcome(await client.waitForJob(jobId)), 'failed: timeout');
    assert.equal(await client.countFreeSplits(), 0);
  });
});
