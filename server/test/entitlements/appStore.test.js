import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import {APIError, Status} from '@apple/app-store-server-library';
import nock from 'nock';
import {createAppStore} from '../../src/entitlements/appStore.js';
import {createAppleSigner} from '../support/appleSigner.js';

const HOSTS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const TRANSACTION = {
  bundleId: 'com.takeapart',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'takeapart.weekly',
  expiresDate: 5000,
};

const apple = createAppleSigner();
const store = createAppStore({
  privateKey: apple.privateKey,
  keyId: 'key',
  issuerId: 'issuer',
  appId: 1,
  bundleId: 'com.takeapart',
  rootCertificates: [apple.rootCertificate],
});

nock.disableNetConnect();
afterEach(() => nock.cleanAll());

function interceptStatusRequest(environment = 'Production') {
  return nock(HOSTS[environment])
    .get('/inApps/v1/subscriptions/1000')
    .query(true);
}

/** Looks up TRANSACTION while Apple reports `status` and `changes` for it. */
function findSubscription(status, {environment = 'Production', ...changes}) {
  const purchase = {...TRANSACTION, environment};
  const item = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: apple.sign({...purchase, ...changes}),
    signedRenewalInfo: apple.sign({environment, gracePeriodExpiresDate: 7000}),
  };
  interceptStatusRequest(environment).reply(200, {
    data: [{lastTransactions: [item]}],
  });
  return store.findSubscription(apple.sign(purchase));
}

test('the latest renewal counts, not the submitted transaction', async () => {
  const subscription = await findSubscription(Status.ACTIVE, {
    productId: 'takeapart.monthly',
    expiresDate: 9000,
  });

  assert.deepEqual(subscription, {
    storeId: '1000',
    productId: 'takeapart.monthly',
    expiresAt: new Date(9000),
  });
});

test('a refund ends access at its date', async () => {
  const {expiresAt} = await findSubscription(Status.REVOKED, {
    revocationDate: 3000,
  });

  assert.equal(expiresAt.getTime(), 3000);
});

test('a billing grace period extends access', async () => {
  const {expiresAt} = await findSubscription(Status.BILLING_GRACE_PERIOD, {});

  assert.equal(expiresAt.getTime(), 7000);
});

test('a sandbox purchase is checked in the sandbox', async () => {
  const {storeId} = await findSubscription(Status.ACTIVE, {
    environment: 'Sandbox',
  });

  assert.equal(storeId, '1000');
});

for (const [description, token] of Object.entries({
  'a fake token': 'fake:weekly:9999999999999:1',
  'a bare transaction ID': '1000',
  'a transaction under another root': createAppleSigner().sign(TRANSACTION),
  "another app's transaction": apple.sign({...TRANSACTION, bundleId: 'other'}),
  'an Xcode transaction': apple.sign({...TRANSACTION, environment: 'Xcode'}),
})) {
  test(`${description} is rejected`, async () => {
    assert.equal(await store.findSubscription(token), null);
  });
}

test('a transaction that Apple does not know is rejected', async () => {
  interceptStatusRequest().reply(404, {
    errorCode: APIError.TRANSACTION_ID_NOT_FOUND,
  });

  assert.equal(await store.findSubscription(apple.sign(TRANSACTION)), null);
});

test('refused credentials are an error, not a rejection', async () => {
  interceptStatusRequest().reply(401);

  await assert.rejects(
    store.findSubscription(apple.sign(TRANSACTION)),
    /httpStatusCode=401/,
  );
});
