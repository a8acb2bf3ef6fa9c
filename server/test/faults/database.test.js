import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {startDeployment} from '../support/deployment.js';
import {getOutcome} from '../support/jobs.js';
import {
  hasPostgresBinaries,
  startPostgresCluster,
} from '../support/postgresCluster.js';
import {createRecording} from '../support/recordings.js';
import {waitUntil} from '../support/waitUntil.js';

const skip = !hasPostgresBinaries && 'initdb is not installed';
const recording = await createRecording(1);

function waitForHealth(client, expectedStatus) {
  return waitUntil(async () => {
    const response = await client.send('GET', '/health');
    return response.status === expectedStatus && response;
  });
}

describe('when PostgreSQL crashes and restarts', {skip}, () => {
  let postgres;
  before(() => {
    postgres = startPostgresCluster();
  });
  after(() => postgres.remove());

  test('the API answers 503 meanwhile, and then recovers', async t => {
    const {client} = await startDeployment(t, {postgresUrl: postgres.url});

    postgres.crash();
    const response = await waitForHealth(client, 503).finally(postgres.start);

    assert.equal(response.body.errorCode, 'service_unavailable');
    await waitForHealth(client, 200);
  });

  test('a job whose range ended meanwhile still finishes', async t => {
    const {client, ffmpeg, startBlockedJob} = await startDeployment(t, {
      postgresUrl: postgres.url,
      variables: {LEASE_DURATION_MS: 5000},
    });
    const {worker, jobId} = await startBlockedJob(recording);

    postgres.crash();
    await ffmpeg.unblock();
    await worker
      .waitForLog('Task outcome was not recorded')
      .finally(postgres.start);

    await waitForHealth(client, 200);
    assert.equal(getOutcome(await client.waitForJob(jobId)), 'done');
    assert.equal(await client.countFreeSplits(), 1);
  });
});
