/** @typedef {import('../schema').components['schemas']['Job']} Job */

/**
 * Idempotent: repeating the request returns the same job unless that failed.
 *
 * @returns {Promise<Job>}
 */
export async function createJob(
  client,
  {uploadId, mode, sampleRate, audioType, signal},
) {
  const {data} = await client.post(
    '/jobs',
    {uploadId, mode, sampleRate, audioType},
    {signal},
  );
  return data;
}

/** @returns {Promise<Job>} */
export async function getJob(client, {jobId, signal}) {
  const {data} = await client.get(`/jobs/${jobId}`, {signal});
  return data;
}

export async function cancelJob(client, {jobId, signal}) {
  await client.post(`/jobs/${jobId}/cancel`, undefined, {signal});
}

export async function deleteJob(client, {jobId, signal}) {
  await client.delete(`/jobs/${jobId}`, {signal});
}
