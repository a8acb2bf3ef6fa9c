import pTimeout from 'p-timeout';
import {ApiError} from '../errors.js';

const STORE_TIMEOUT_MS = 10000;

/**
 * @typedef {object} StoreSubscription
 * @property {string} storeId Stays the same across renewals.
 * @property {string} productId
 * @property {Date} expiresAt When access ends; in the past after a refund.
 *
 * @typedef {object} Store
 * @property {(purchaseToken: string) => Promise<StoreSubscription | null>} findSubscription
 *   Resolves with null if the store rejects the token.
 *
 * @typedef {object} PurchaseVerifier
 * @property {(purchase: {platform: string, purchaseToken: string}) =>
 *   Promise<{storeId: string, plan: string, expiresAt: Date}>} verifyPurchase
 *   Rejects with `invalid_purchase` or `store_unavailable`.
 */

function findSubscription(stores, {platform, purchaseToken}) {
  if (!stores[platform]) {
    throw new ApiError(
      'store_unavailable',
      `The server has no store credentials for platform=${platform}`,
    );
  }
  const request = stores[platform].findSubscription(purchaseToken);
  return pTimeout(request, {milliseconds: STORE_TIMEOUT_MS}).catch(cause => {
    throw new ApiError(
      'store_unavailable',
      `The store request for platform=${platform} failed`,
      {cause},
    );
  });
}

/**
 * @param {{ios: Store | null, android: Store | null}} stores
 * @param {Map<string, string>} planByProductId
 * @returns {PurchaseVerifier}
 */
export function createPurchaseVerifier(stores, planByProductId) {
  return {
    async verifyPurchase(purchase) {
      const subscription = await findSubscription(stores, purchase);
      if (!subscription) {
        throw new ApiError(
          'invalid_purchase',
          'The store rejected purchaseToken',
        );
      }
      const {storeId, productId, expiresAt} = subscription;
      // The store confirmed a purchase in this app, so the server's settings
      // are at fault, and the client must keep the purchase.
      if (!planByProductId.has(productId)) {
        throw new ApiError(
          'store_unavailable',
          `The server has no plan for productId=${productId}`,
        );
      }
      return {storeId, plan: planByProductId.get(productId), expiresAt};
    },
  };
}
