import assert from 'node:assert/strict';
import {beforeEach, mock, test} from 'node:test';
import {readStoreConfig} from '../../src/entitlements/config.js';
import {createPurchaseVerifier} from '../../src/entitlements/verifier.js';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const MINUTE_MS = 60000;

const recording = await createRecording(1);
const findSubscription = mock.fn();
const server = await startTestServer({
  purchaseVerifier: createPurchaseVerifier(
    {ios: {findSubscription}},
    readStoreConfig({}).planByProductId,
  ),
});
const client = server.createClient();

function setStoreReply({minutesLeft, productId = 'takeapart.weekly'}) {
  const expiresAt = new Date(Date.now() + minutesLeft * MINUTE_MS);
  const subscription = {storeId: '1', productId, expiresAt};
  findSubscription.mock.mockImplementation(async () => subscription);
  return subscription;
}

function setStoreOutage() {
  findSubscription.mock.mockImplementation(() =>
    Promise.reject(new Error('Outage')),
  );
}

async function isActive(installClient = client) {
  const {entitlement} = await installClient.fetchBody('POST', '/installs');
  return entitlement.active;
}

beforeEach(() => {
  findSubscription.mock.resetCalls();
  setStoreReply({minutesLeft: 1000});
});

test('the store decides the plan and the expiry, not the client', async () => {
  const {expiresAt} = setStoreReply({
    minutesLeft: 60,
    productId: 'takeapart.monthly',
  });

  const {body} = await client.purchaseWeeklyPlan();

  assert.deepEqual(body, {
    active: true,
    plan: 'monthly',
    expiresAt: expiresAt.toISOString(),
  });
});

test('a purchase that the store rejects gives nothing', async () => {
  findSubscription.mock.mockImplementation(async () => null);

  assertError(await client.purchaseWeeklyPlan(), 422, 'invalid_purchase');
  assert.equal(await isActive(), false);
});

test('an outage asks the client to repeat the purchase later', async () => {
  setStoreOutage();

  assertError(await client.purchaseWeeklyPlan(), 503, 'store_unavailable');
});

test('a product without a plan gives nothing, and may be repeated', async () => {
  setStoreReply({minutesLeft: 60, productId: 'takeapart.yearly'});

  assertError(await client.purchaseWeeklyPlan(), 503, 'store_unavailable');
});

test('restoring under a new install ID entitles both installs', async () => {
  const newClient = server.createClient();
  await client.purchaseWeeklyPlan();

  await newClient.purchaseWeeklyPlan();

  assert.deepEqual([await isActive(), await isActive(newClient)], [true, true]);
});

test('a recent verification is not repeated', async () => {
  await client.purchaseWeeklyPlan();

  await isActive();

  assert.equal(findSubscription.mock.callCount(), 1);
});

test('a renewal is picked up by the first job after the expiry', async () => {
  setStoreReply({minutesLeft: 5});
  await client.purchaseWeeklyPlan();
  await server.advanceTime('6 minutes');

  await client.createJob(recording);

  assert.equal(await client.countFreeSplits(), 0);
});

test('without a renewal the free quota applies again', async () => {
  await client.purchaseWeeklyPlan();
  setStoreReply({minutesLeft: -1});
  await server.advanceTime('1001 minutes');

  await client.createJob(recording);

  assert.equal(await client.countFreeSplits(), 1);
});

test('a refund is picked up after 15 minutes', async () => {
  await client.purchaseWeeklyPlan();
  setStoreReply({minutesLeft: -1});

  await server.advanceTime('15 minutes');

  assert.equal(await isActive(), false);
});

test('a subscription that the store no longer knows ends', async () => {
  await client.purchaseWeeklyPlan();
  findSubscription.mock.mockImplementation(async () => null);

  await server.advanceTime('15 minutes');

  assert.equal(await isActive(), false);
});

test('a subscription lasts through an outage', async () => {
  await client.purchaseWeeklyPlan();
  setStoreOutage();

  await server.advanceTime('15 minutes');

  assert.equal(await isActive(), true);
});

test('an expiry counts against the quota only once it is confirmed', async () => {
  await client.createJob(recording);
  await client.createJob(recording);
  await client.purchaseWeeklyPlan();
  await server.advanceTime('1001 minutes');

  setStoreOutage();
  await assert.rejects(client.createJob(recording), /503.*store_unavailable/);

  setStoreReply({minutesLeft: -1});
  await assert.rejects(client.createJob(recording), /402.*quota_exceeded/);
});
