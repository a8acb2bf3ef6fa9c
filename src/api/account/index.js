/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Install']>} */
export async function registerInstall(client) {
  const {data} = await client.post('/installs');
  return data;
}

/**
 * @param {import('axios').AxiosInstance} client
 * @param {import('../../services/billing').Receipt} receipt
 * @returns {Promise<Schemas['Entitlement']>} As verified with the store.
 */
export async function verifyReceipt(client, receipt) {
  const {data} = await client.put('/entitlement', receipt);
  return data;
}

/** @returns {Promise<Schemas['Usage']>} */
export async function reportRecording(client, trackId) {
  const {data} = await client.put(`/usage/recordings/${trackId}`);
  return data;
}
