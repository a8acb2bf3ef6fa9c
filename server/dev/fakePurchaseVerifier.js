import {ApiError} from '../src/errors.js';

const TOKEN_PATTERN =
  /^fake:(?<plan>weekly|monthly):(?<expiresAtMs>\d{1,14}):(?<storeId>.{1,100})$/;

/**
 * Accepts `fake:<plan>:<expiry in epoch milliseconds>:<transaction ID>`, the
 * token that the app's billing fake issues.
 *
 * @type {import('../src/entitlements/verifier.js').PurchaseVerifier}
 */
export const fakePurchaseVerifier = {
  async verifyPurchase({purchaseToken}) {
    const match = TOKEN_PATTERN.exec(purchaseToken);
    if (!match) {
      throw new ApiError(
        'invalid_purchase',
        'purchaseToken must be fake:<plan>:<expiresAtMs>:<transactionId>',
      );
    }
    const {storeId, plan, expiresAtMs} = match.groups;
    return {storeId, plan, expiresAt: new Date(Number(expiresAtMs))};
  },
};
