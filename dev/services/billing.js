import {addMonths, addWeeks} from 'date-fns';
import {
  INACTIVE_ENTITLEMENT,
  PurchaseOutcome,
} from '../../src/constants/account';
import {createId} from '../../src/utils/ids';

const STORAGE_KEY = 'fakeStoreSubscription';
const PLANS = [
  {plan: 'monthly', price: '$9.99'},
  {plan: 'weekly', price: '$3.99'},
];

/**
 * An app store that charges nothing. Its receipts pass the fake verifiers of
 * dev/fakeApi and server/dev.
 *
 * @param {object} storage Keeps the subscription across launches.
 * @returns {import('../../src/services/billing').BillingService}
 */
export function createBilling(storage) {
  const listeners = new Set();
  let purchaseOutcome = PurchaseOutcome.Purchased;
  let connection = 'online';

  async function connectToStore() {
    if (connection === 'offline') {
      throw Object.assign(new Error('The store is unreachable'), {
        code: 'network-error',
      });
    }
    if (connection === 'stalled') {
      await new Promise(() => {});
    }
  }

  async function startSubscription(plan) {
    const addPeriods = plan === 'weekly' ? addWeeks : addMonths;
    const expiresAt = addPeriods(new Date(), 1);
    const purchaseToken = `fake:${plan}:${expiresAt.getTime()}:${createId()}`;
    const receipt = {platform: 'ios', productId: plan, purchaseToken};
    await storage.setItem(
      STORAGE_KEY,
      JSON.stringify({active: true, plan, expiresAt, receipt}),
    );
    listeners.forEach(listener => listener());
  }

  async function getEntitlement() {
    const entitlement = JSON.parse(await storage.getItem(STORAGE_KEY));
    const isActive = Date.parse(entitlement?.expiresAt) > Date.now();
    return isActive ? entitlement : INACTIVE_ENTITLEMENT;
  }

  return {
    getEntitlement,
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(plan) {
      await connectToStore();
      if (purchaseOutcome === PurchaseOutcome.Purchased) {
        await startSubscription(plan);
      }
      return purchaseOutcome;
    },
    async restore() {
      await connectToStore();
      return getEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openManagement: connectToStore,

    /** @param {'online' | 'offline' | 'stalled'} state */
    simulateConnection(state) {
      connection = state;
    },
    simulatePurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    /** A purchase completed outside the app, such as an approved pending one. */
    simulateSubscription: startSubscription,
    async simulateExpiry() {
      await storage.removeItem(STORAGE_KEY);
      listeners.forEach(listener => listener());
    },
  };
}
