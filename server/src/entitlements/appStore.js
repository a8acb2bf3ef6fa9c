import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';

// App Review and TestFlight buy in the sandbox and call the production server.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
// Offline, certificates are checked as of the signing date, so an old stored
// transaction still verifies. Its current status comes from Apple's API anyway.
const ENABLE_ONLINE_CHECKS = false;
const NOT_FOUND_ERRORS = [
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function connectEnvironment(config, environment) {
  const {privateKey, keyId, issuerId, bundleId, appId} = config;
  return {
    client: new AppStoreServerAPIClient(
      privateKey,
      keyId,
      issuerId,
      bundleId,
      environment,
    ),
    verifier: new SignedDataVerifier(
      config.rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appId,
    ),
  };
}

/** Resolves with null unless Apple signed it for this app and environment. */
async function decodeTransaction(verifier, signedTransaction) {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (error instanceof VerificationException) {
      return null;
    }
    throw error;
  }
}

async function fetchStatus(client, originalTransactionId) {
  try {
    const {data} = await client.getAllSubscriptionStatuses(
      originalTransactionId,
    );
    return data
      .flatMap(group => group.lastTransactions)
      .find(item => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (!(error instanceof APIException)) {
      throw error;
    }
    if (NOT_FOUND_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    // An APIException has no message of its own.
    throw new Error(
      `App Store Server API returned httpStatusCode=${error.httpStatusCode}, apiError=${error.apiError}`,
    );
  }
}

async function getAccessEndMs(verifier, item, transaction) {
  if (item.status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(
      item.signedRenewalInfo,
    );
    return renewal.gracePeriodExpiresDate;
  }
  return transaction.revocationDate ?? transaction.expiresDate;
}

async function fetchSubscription({client, verifier}, originalTransactionId) {
  const item = await fetchStatus(client, originalTransactionId);
  if (!item) {
    return null;
  }
  const transaction = await verifier.verifyAndDecodeTransaction(
    item.signedTransactionInfo,
  );
  return {
    storeId: originalTransactionId,
    productId: transaction.productId,
    expiresAt: new Date(await getAccessEndMs(verifier, item, transaction)),
  };
}

/** @returns {import('./verifier.js').Store} */
export function createAppStore(config) {
  const connections = ENVIRONMENTS.map(name =>
    connectEnvironment(config, name),
  );
  return {
    async findSubscription(purchaseToken) {
      for (const connection of connections) {
        const transaction = await decodeTransaction(
          connection.verifier,
          purchaseToken,
        );
        if (transaction) {
          return fetchSubscription(
            connection,
            transaction.originalTransactionId,
          );
        }
      }
      return null;
    },
  };
}
