import {Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import {INACTIVE_ENTITLEMENT, PurchaseOutcome} from '../constants/account';

/**
 * @typedef {'weekly' | 'monthly'} Plan
 * @typedef {import('../api/schema').components['schemas']['Purchase']} Receipt
 *
 * @typedef {object} StoreEntitlement
 * @property {boolean} active
 * @property {Plan | null} plan
 * @property {string | null} expiresAt Google Play tells only the server.
 * @property {Receipt} [receipt] Present while active, for the server to verify.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<{plan: Plan, price: string}[]>} getPlans
 * @property {(plan: Plan) => Promise<string>} purchase Resolves to a PurchaseOutcome.
 * @property {() => Promise<StoreEntitlement>} restore
 * @property {() => Promise<StoreEntitlement>} getEntitlement
 * @property {(listener: () => void) => () => void} subscribe Reports renewals
 *   and pending purchases that complete.
 * @property {(plan: Plan) => Promise<void>} openManagement
 */

const OUTCOMES_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: PurchaseOutcome.Cancelled,
  [ErrorCode.DeferredPayment]: PurchaseOutcome.Pending,
  [ErrorCode.Pending]: PurchaseOutcome.Pending,
  [ErrorCode.AlreadyOwned]: PurchaseOutcome.Purchased,
};

// StoreKit answers a repeated purchase with the existing transaction. By default
// the library drops that event, and the purchase would never settle.
const PURCHASE_LISTENER_OPTIONS = {dedupeTransactionIOS: false};

/** Google Play's offer with one pricing phase: the plain recurring price. */
function findBaseOffer(product) {
  return product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function buildPurchaseRequest(product) {
  const sku = product.id;
  const offerToken = findBaseOffer(product)?.offerTokenAndroid;
  return {
    type: 'subs',
    request: {
      apple: {sku},
      google: {skus: [sku], subscriptionOffers: [{sku, offerToken}]},
    },
  };
}

/** The store reports the result through events, not through the request. */
async function purchaseProduct(product) {
  let subscriptions = [];
  try {
    const {purchaseState} = await new Promise((resolve, reject) => {
      subscriptions = [
        purchaseUpdatedListener(purchase => {
          if (purchase.productId === product.id) {
            resolve(purchase);
          }
        }, PURCHASE_LISTENER_OPTIONS),
        purchaseErrorListener(reject),
      ];
      requestPurchase(buildPurchaseRequest(product)).catch(reject);
    });
    return purchaseState === 'purchased'
      ? PurchaseOutcome.Purchased
      : PurchaseOutcome.Pending;
  } catch (error) {
    if (error.code in OUTCOMES_BY_ERROR_CODE) {
      return OUTCOMES_BY_ERROR_CODE[error.code];
    }
    throw error;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/**
 * @param {{productIds: Record<Plan, string>}} config
 * @returns {BillingService}
 */
export function createBilling({productIds}) {
  const findPlan = productId =>
    Object.keys(productIds).find(plan => productIds[plan] === productId);

  async function fetchSubscriptions(skus) {
    await initConnection();
    return fetchProducts({skus, type: 'subs'});
  }

  async function getEntitlement() {
    await initConnection();
    const purchases = await getAvailablePurchases();
    const purchase = purchases.find(
      ({productId, purchaseState}) =>
        findPlan(productId) && purchaseState === 'purchased',
    );
    if (!purchase) {
      return INACTIVE_ENTITLEMENT;
    }
    // Google refunds a purchase that is unacknowledged after three days. A
    // finished subscription stays listed, so this need not wait for the server.
    if (!purchase.isAcknowledgedAndroid) {
      // After a failure the purchase is still valid, and the next call retries.
      await finishTransaction({purchase, isConsumable: false}).catch(() => {});
    }
    const {productId, purchaseToken, expirationDateIOS} = purchase;
    return {
      active: true,
      plan: findPlan(productId),
      expiresAt: expirationDateIOS
        ? new Date(expirationDateIOS).toISOString()
        : null,
      receipt: {platform: Platform.OS, productId, purchaseToken},
    };
  }

  return {
    getEntitlement,
    async getPlans() {
      const products = await fetchSubscriptions(Object.values(productIds));
      return products.map(product => ({
        plan: findPlan(product.id),
        price: (findBaseOffer(product) ?? product).displayPrice,
      }));
    },
    async purchase(plan) {
      const [product] = await fetchSubscriptions([productIds[plan]]);
      return purchaseProduct(product);
    },
    async restore() {
      await initConnection();
      await restorePurchases();
      return getEntitlement();
    },
    subscribe(listener) {
      // The library queues errors that have no listener, and would deliver
      // them to the next purchase.
      const subscriptions = [
        purchaseUpdatedListener(() => listener()),
        purchaseErrorListener(() => {}),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    openManagement: plan =>
      deepLinkToSubscriptions({
        skuAndroid: productIds[plan],
        packageNameAndroid: getBundleId(),
      }),
  };
}
