export async function upsertSubscription(connection, subscription) {
  const {installId, platform, storeId, purchaseToken, plan, expiresAt} =
    subscription;
  await connection.query(
    `INSERT INTO subscriptions (install_id, platform, store_id, purchase_token, plan, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (install_id, platform, store_id) DO UPDATE
     SET purchase_token = $4, plan = $5, expires_at = $6, verified_at = now()`,
    [installId, platform, storeId, purchaseToken, plan, expiresAt],
  );
}

export function findLatestSubscription(connection, installId) {
  return connection.queryOne(
    'SELECT * FROM subscriptions WHERE install_id = $1 ORDER BY expires_at DESC LIMIT 1',
    [installId],
  );
}

/** Lists those verified over `maxAgeMs` ago, or that have expired since. */
export function listStaleSubscriptions(connection, installId, maxAgeMs) {
  return connection.query(
    `SELECT * FROM subscriptions
     WHERE install_id = $1
       AND (verified_at < now() - $2 * interval '1 ms' OR expires_at BETWEEN verified_at AND now())`,
    [installId, maxAgeMs],
  );
}

export async function deleteSubscription(connection, subscription) {
  await connection.query(
    'DELETE FROM subscriptions WHERE install_id = $1 AND platform = $2 AND store_id = $3',
    [subscription.installId, subscription.platform, subscription.storeId],
  );
}
