/** @typedef {import('../schema').components['schemas']} Schemas */

// A 1 MiB part on a poor mobile connection, and the server's hashing of a
// 2 GiB file, both take longer than the client's default timeout.
const TRANSFER_TIMEOUT_MS = 180_000;

/** @returns {Promise<Schemas['NewUpload']>} */
export async function createUpload(client, {sizeBytes, signal}) {
  const {data} = await client.post('/uploads', {sizeBytes}, {signal});
  return data;
}

/** @returns {Promise<Schemas['Upload']>} */
export async function getUpload(client, {uploadId, signal}) {
  const {data} = await client.get(`/uploads/${uploadId}`, {signal});
  return data;
}

/** `body` is an ArrayBuffer that holds exactly the part's bytes. */
export async function putUploadPart(
  client,
  {uploadId, partNumber, body, signal},
) {
  await client.put(`/uploads/${uploadId}/parts/${partNumber}`, body, {
    headers: {'Content-Type': 'application/octet-stream'},
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
}

/** @returns {Promise<Schemas['CompletedUpload']>} */
export async function completeUpload(client, {uploadId, sha256, signal}) {
  const {data} = await client.post(
    `/uploads/${uploadId}/complete`,
    {sha256},
    {timeout: TRANSFER_TIMEOUT_MS, signal},
  );
  return data;
}

export async function deleteUpload(client, {uploadId, signal}) {
  await client.delete(`/uploads/${uploadId}`, {signal});
}
