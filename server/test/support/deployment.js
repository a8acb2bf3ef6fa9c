import {createApiClient} from './apiClient.js';
import {createEnvironment} from './environment.js';
import {createFfmpegWrapper} from './ffmpegWrapper.js';
import {startApiProcess, startWorkerProcess} from './processes.js';
import {createTemporaryDirectory} from './temporaryDirectory.js';
import {writeTinyModel} from './tinyModel.js';

/**
 * Starts the production API as a process, for one test. Its workers run the
 * real pipeline on a tiny model, with an ffmpeg that the test controls.
 */
export async function startDeployment(t, {variables, postgresUrl} = {}) {
  const environment = await createEnvironment(postgresUrl);
  const toolDirectory = createTemporaryDirectory();
  const ffmpeg = await createFfmpegWrapper(toolDirectory);
  const sharedVariables = {
    ...environment.variables,
    SEPARATION_MODEL_MANIFEST: await writeTinyModel(toolDirectory),
    SEPARATION_CORE_COUNT: 1,
    SWEEP_INTERVAL_MS: 500,
    ...variables,
  };

  const processes = [];
  t.after(async () => {
    await Promise.all(processes.map(child => child.stop('SIGKILL')));
    await environment.remove();
  });

  async function startTracked(startProcess, overrides) {
    const child = await startProcess({...sharedVariables, ...overrides});
    processes.push(child);
    return child;
  }

  const api = await startTracked(startApiProcess);
  const client = createApiClient(api.baseUrl);
  const startWorker = () =>
    startTracked(startWorkerProcess, {PATH: ffmpeg.PATH});

  return {
    ...environment,
    api,
    client,
    ffmpeg,
    startWorker,
    /** Starts another API on the same port. */
    restartApi: () => startTracked(startApiProcess, {PORT: api.port}),
    /** Starts a worker and a job, and holds the worker inside its first range. */
    async startBlockedJob(recording) {
      const worker = await startWorker();
      await ffmpeg.blockNextRun();
      const {jobId} = await client.createJob(recording);
      return {worker, jobId, ffmpegPid: await ffmpeg.waitUntilBlocked()};
    },
  };
}
