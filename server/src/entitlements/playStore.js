import {androidpublisher, auth} from '@googleapis/androidpublisher';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// A cancelled subscription runs until the end of its paid period.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];
// A malformed token, and one whose subscription ended too long ago to be kept.
const REJECTED_TOKEN_STATUSES = [400, 410];

function getAccessEnd(subscriptionState, {expiryTime}) {
  const now = new Date();
  // A pending purchase has no expiryTime.
  const expiry = expiryTime ? new Date(expiryTime) : now;
  return ENTITLED_STATES.includes(subscriptionState) || expiry < now
    ? expiry
    : now;
}

async function fetchPurchase({purchases}, packageName, token) {
  try {
    const {data} = await purchases.subscriptionsv2.get({packageName, token});
    return data;
  } catch (error) {
    if (REJECTED_TOKEN_STATUSES.includes(error.status)) {
      return null;
    }
    throw error;
  }
}

/** @returns {import('./verifier.js').Store} */
export function createPlayStore({serviceAccount, packageName}) {
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [OAUTH_SCOPE],
  });
  const publisher = androidpublisher({version: 'v3', auth: credentials});

  return {
    async findSubscription(purchaseToken) {
      // A separate step, because bad credentials also answer 400 and must not
      // be taken for a bad token.
      await credentials.getAccessToken();
      const purchase = await fetchPurchase(
        publisher,
        packageName,
        purchaseToken,
      );
      if (!purchase) {
        return null;
      }
      const [lineItem] = purchase.lineItems;
      return {
        storeId: purchaseToken,
        productId: lineItem.productId,
        expiresAt: getAccessEnd(purchase.subscriptionState, lineItem),
      };
    },
  };
}
