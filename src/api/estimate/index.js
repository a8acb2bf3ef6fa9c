/** @returns {Promise<number>} Milliseconds from job creation until it is done. */
export async function getEstimatedProcessingMs(client, {durationMs, signal}) {
  const {data} = await client.get('/estimate', {params: {durationMs}, signal});
  return data.estimatedProcessingMs;
}
