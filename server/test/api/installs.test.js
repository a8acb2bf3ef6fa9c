import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const client = server.createClient();

function countRecording(trackId = randomUUID()) {
  return client.fetchBody('PUT', `/usage/recordings/${trackId}`);
}

test('a new install has no entitlement and no usage', async () => {
  const {entitlement, usage} = await client.fetchBody('POST', '/installs');

  assert.deepEqual(entitlement, {active: false, plan: null, expiresAt: null});
  assert.equal(usage.freeSplitsUsed, 0);
  assert.equal(usage.freeRecordingsUsed, 0);
});

test('registering again keeps the usage', async () => {
  const expectedUsage = await countRecording();

  const {usage} = await client.fetchBody('POST', '/installs');

  assert.deepEqual(usage, expectedUsage);
});

test('a take that is reported twice counts once', async () => {
  const trackId = randomUUID();
  await countRecording(trackId);

  const usage = await countRecording(trackId);

  assert.equal(usage.freeRecordingsUsed, 1);
});

test('concurrent takes stop counting at the limit', async () => {
  const usages = await Promise.all(
    Array.from({length: 5}, () => countRecording()),
  );

  const counts = usages.map(usage => usage.freeRecordingsUsed).sort();
  assert.deepEqual(counts, [1, 2, 3, 3, 3]);
});

test("a subscriber's take uses no free recording", async () => {
  await client.purchaseWeeklyPlan();

  const usage = await countRecording();

  assert.equal(usage.freeRecordingsUsed, 0);
});
