import {listStems} from '../../src/stems/queries.js';
import {waitUntil} from './waitUntil.js';

/** Creates a job and runs it on the fake processor. */
export async function createDoneJob(server, client, recording) {
  const {jobId} = await client.createJob(recording);
  await server.runTasks();
  return client.getJob(jobId);
}

/** The server records a download only after the client has received it. */
export async function downloadStems(server, client, job, headers) {
  for (const {url} of job.stems) {
    await client.send('GET', url, undefined, headers);
  }
  await waitUntil(async () => {
    const stems = await listStems(server.context.database, job.jobId);
    return stems.filter(stem => stem.isDownloaded).length === job.stems.length;
  });
}

/** Reduces a job to the fields that say how it ended. */
export function getOutcome({state, error}) {
  return error ? `${state}: ${error}` : state;
}
