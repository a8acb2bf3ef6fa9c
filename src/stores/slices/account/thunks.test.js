import {saveState} from '../../../../dev/testing/saveState';
import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {
  INACTIVE_ENTITLEMENT,
  PurchaseOutcome,
} from '../../../constants/account';
import {createId} from '../../../utils/ids';
import {projectAdded} from '../projects';
import {createProject} from '../projects/project';
import {entitlementChanged, syncFinished} from '.';
import {
  selectFreeRecordingsLeft,
  selectFreeSplitsLeft,
  selectIsSubscribed,
  selectIsSubscriptionExpired,
  selectIsWithinQuota,
} from './selectors';
import {
  countRecording,
  purchasePlan,
  restorePurchase,
  syncAccount,
} from './thunks';

const phone = setUpTestPhone();
let store;

beforeEach(async () => {
  store = await phone.launchStore();
  await store.dispatch(syncAccount());
});

const select = (selector, ...args) => selector(store.getState(), ...args);

function setServerAvailable(isAvailable) {
  for (const operationId of ['registerInstall', 'countRecording']) {
    phone.api.refuseRequests(operationId, 'internal_error', {
      count: isAvailable ? 0 : Infinity,
    });
  }
}

describe('purchase', () => {
  test('lifts an exhausted quota', async () => {
    phone.api.setUsage({freeSplitsUsed: 2});

    await store.dispatch(purchasePlan('weekly'));

    expect(select(selectIsWithinQuota, 'split')).toBe(true);
  });

  test.each([PurchaseOutcome.Cancelled, PurchaseOutcome.Pending])(
    'that is %s leaves the free plan',
    async outcome => {
      phone.services.billing.simulatePurchaseOutcome(outcome);

      await store.dispatch(purchasePlan('monthly'));

      expect(select(selectIsSubscribed)).toBe(false);
    },
  );

  test('that the server refuses leaves the free plan', async () => {
    phone.api.refuseRequests('verifyPurchase', 'invalid_purchase');

    await store.dispatch(purchasePlan('monthly'));

    expect(select(selectIsSubscribed)).toBe(false);
  });

  test('applies at once while the server is unavailable', async () => {
    setServerAvailable(false);

    await store.dispatch(purchasePlan('monthly'));

    expect(select(selectIsSubscribed)).toBe(true);
  });

  test('made while the server is unavailable is mirrored after a relaunch', async () => {
    setServerAvailable(false);
    await store.dispatch(purchasePlan('monthly'));
    await store.dispatch(saveState());
    setServerAvailable(true);

    store = await phone.launchStore();
    await store.dispatch(syncAccount());

    const [{body}] = phone.api.getRequests('verifyPurchase');
    expect(body.purchaseToken).toMatch(/^fake:monthly:/);
  });
});

describe('restore', () => {
  test("activates the store account's subscription", async () => {
    await phone.services.billing.simulateSubscription('weekly');

    await store.dispatch(restorePurchase());

    expect(select(selectIsSubscribed)).toBe(true);
  });

  test('resolves to false without a subscription', async () => {
    expect(await store.dispatch(restorePurchase())).toBe(false);
  });
});

describe('while the server is unavailable, a cached entitlement', () => {
  async function syncWithExpiryIn(durationMs) {
    const expiresAt = new Date(Date.now() + durationMs).toISOString();
    store.dispatch(
      entitlementChanged({active: true, plan: 'weekly', expiresAt}),
    );
    setServerAvailable(false);
    await store.dispatch(syncAccount());
  }

  test('holds before its expiry', async () => {
    await syncWithExpiryIn(3_600_000);

    expect(select(selectIsSubscribed)).toBe(true);
  });

  test('ends after its expiry', async () => {
    await syncWithExpiryIn(-1);

    expect(select(selectIsSubscriptionExpired)).toBe(true);
  });
});

describe('free quota', () => {
  test("follows the server's usage", async () => {
    phone.api.setUsage({freeSplitsUsed: 2});

    await store.dispatch(syncAccount());

    expect(select(selectIsWithinQuota, 'split')).toBe(false);
  });

  test('ignores the result of a superseded sync', () => {
    const usage = {freeSplitsUsed: 2, freeRecordingsUsed: 0};

    store.dispatch(
      syncFinished({
        syncId: 'earlier',
        entitlement: INACTIVE_ENTITLEMENT,
        usage,
      }),
    );

    expect(select(selectFreeSplitsLeft)).toBe(2);
  });

  test('reserves a split for an import that is queued offline', () => {
    store.dispatch(projectAdded(createProject({})));

    expect(select(selectFreeSplitsLeft)).toBe(1);
  });

  test('counts a take while the server is unavailable', async () => {
    setServerAvailable(false);

    await store.dispatch(countRecording(createId()));

    expect(select(selectFreeRecordingsLeft)).toBe(2);
  });

  test('counts that take once after reporting it', async () => {
    setServerAvailable(false);
    await store.dispatch(countRecording(createId()));
    setServerAvailable(true);

    await store.dispatch(syncAccount());

    expect(phone.api.getUsage().freeRecordingsUsed).toBe(1);
    expect(select(selectFreeRecordingsLeft)).toBe(2);
  });

  test("does not count a subscriber's take", async () => {
    await store.dispatch(purchasePlan('monthly'));

    await store.dispatch(countRecording(createId()));

    expect(select(selectFreeRecordingsLeft)).toBe(3);
  });
});
