import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {afterEach, test} from 'node:test';
import nock from 'nock';
import {createPlayStore} from '../../src/entitlements/playStore.js';

const TOKENS_PATH =
  '/androidpublisher/v3/applications/com.takeapart/purchases/subscriptionsv2/tokens';
const LINE_ITEM = {
  productId: 'takeapart.weekly',
  expiryTime: '2099-01-01T00:00:00Z',
};

const {privateKey} = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
});

nock.disableNetConnect();
afterEach(() => nock.cleanAll());

/** Looks up the token `a/b` while Google gives these two replies. */
function findSubscription(
  purchaseReply,
  loginReply = [200, {access_token: 'access', expires_in: 3600}],
) {
  nock('https://oauth2.googleapis.com')
    .post('/token')
    .reply(...loginReply);
  nock('https://androidpublisher.googleapis.com')
    .matchHeader('Authorization', 'Bearer access')
    .get(`${TOKENS_PATH}/a%2Fb`)
    .reply(...purchaseReply);
  const store = createPlayStore({
    serviceAccount: {client_email: 'api@example.com', private_key: privateKey},
    packageName: 'com.takeapart',
  });
  return store.findSubscription('a/b');
}

function findInState(state, lineItem = LINE_ITEM) {
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  return findSubscription([200, {subscriptionState, lineItems: [lineItem]}]);
}

for (const state of ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD']) {
  test(`${state} gives access until expiryTime`, async () => {
    assert.deepEqual(await findInState(state), {
      storeId: 'a/b',
      productId: 'takeapart.weekly',
      expiresAt: new Date(LINE_ITEM.expiryTime),
    });
  });
}

for (const state of ['EXPIRED', 'ON_HOLD', 'PAUSED']) {
  test(`${state} gives no access`, async () => {
    const {expiresAt} = await findInState(state);

    assert.ok(expiresAt <= new Date());
  });
}

test('a pending purchase gives no access', async () => {
  const {expiresAt} = await findInState('PENDING', {
    productId: 'takeapart.weekly',
  });

  assert.ok(expiresAt <= new Date());
});

for (const status of [400, 410]) {
  test(`status ${status} rejects the token`, async () => {
    assert.equal(await findSubscription([status, {}]), null);
  });
}

test('a missing permission is an error, not a rejection', async () => {
  await assert.rejects(findSubscription([403, {}]), {status: 403});
});

test('a revoked service account is an error, not a rejection', async () => {
  const loginReply = [400, {error: 'invalid_grant'}];

  await assert.rejects(
    findSubscription([200, {}], loginReply),
    /invalid_grant/,
  );
});
