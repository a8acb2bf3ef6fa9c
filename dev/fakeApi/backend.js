import {accountRoutes} from './accountRoutes';
import {failJob, jobRoutes} from './jobRoutes';
import {Refusal} from './responses';
import {uploadRoutes} from './uploadRoutes';

/** Each `operation` function is named after its OpenAPI operationId. */
export const routes = [...accountRoutes, ...uploadRoutes, ...jobRoutes];

/** The methods with which a test steers and inspects the fake. */
function createControls(state) {
  return {
    /** 100 finishes a job at its first poll. */
    setProgressPerPoll(percent) {
      state.progressPerPoll = percent;
    },
    /** Holds jobs at `progress`; at 0 they stay queued. */
    stallJobs(progress = 0) {
      state.maxProgress = progress;
    },
    resumeJobs() {
      state.maxProgress = 100;
    },
    /** Fails the next unfinished job that is polled. */
    failNextJob(error = 'separation_failed') {
      state.nextJobError = error;
    },
    /** Does what the server does after 24 hours. */
    expireFiles() {
      state.uploads.clear();
      state.jobs.forEach(job => failJob(state, job, 'expired'));
    },
    cutDownloads() {
      state.damageStem = flac => flac.subarray(0, Math.floor(flac.length / 2));
    },
    corruptDownloads() {
      state.damageStem = flac => Buffer.from(flac).reverse();
    },
    restoreDownloads() {
      state.damageStem = null;
    },
    /** Answers the next `count` calls of `operationId` with `errorCode`. */
    refuseRequests(
      operationId,
      errorCode,
      {count = 1, retryAfterSeconds} = {},
    ) {
      const headers = retryAfterSeconds && {
        'retry-after': `${retryAfterSeconds}`,
      };
      const refusal = new Refusal(errorCode, headers);
      state.refusals.set(operationId, {refusal, count});
    },
    /**
     * Lets the next `skipCount` calls of `operationId` through, then executes
     * further calls but withholds their responses.
     *
     * @returns {() => void} Releases the responses.
     */
    holdResponses(operationId, {skipCount = 0} = {}) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      state.holds.set(operationId, {released, skipCount});
      return release;
    },
    /** @param {{plan: string, expiresAtMs: number} | null} subscription */
    setSubscription(subscription) {
      state.subscription = subscription;
    },
    setUsage(usage) {
      Object.assign(state.usage, usage);
    },
    getUsage: () => ({...state.usage}),
    getJobs: () => [...state.jobs.values()],
    getUploads: () => [...state.uploads.values()],
    /** @returns {{params: object, body: *, receivedAtMs: number}[]} */
    getRequests: operationId =>
      state.requests.filter(request => request.operationId === operationId),
  };
}

async function executeOperation(state, operation, request) {
  const rule = state.refusals.get(operation.name);
  if (rule?.count > 0) {
    rule.count -= 1;
    return rule.refusal.response;
  }
  try {
    return await operation(state, request);
  } catch (error) {
    if (error instanceof Refusal) {
      return error.response;
    }
    throw error;
  }
}

async function waitForRelease(hold) {
  if (hold?.skipCount > 0) {
    hold.skipCount -= 1;
  } else {
    await hold?.released;
  }
}

/**
 * Creates the fake's logic, without a transport. It models a single install.
 *
 * @param {{media: {probeDurationMs: Function, renderStem: Function}, partSizeBytes: number}} options
 */
export function createFakeBackend({media, partSizeBytes}) {
  const state = {
    media,
    partSizeBytes,
    uploads: new Map(),
    jobs: new Map(),
    subscription: null,
    usage: {
      freeSplitsUsed: 0,
      freeRecordingsUsed: 0,
      periodStart: '2027-01-01',
    },
    countedTrackIds: new Set(),
    progressPerPoll: 50,
    maxProgress: 100,
    nextJobError: null,
    damageStem: null,
    refusals: new Map(),
    holds: new Map(),
    requests: [],
  };

  /** @returns {Promise<import('./responses').FakeResponse>} */
  async function handleRequest(operation, request) {
    const operationId = operation.name;
    state.requests.push({...request, operationId, receivedAtMs: Date.now()});
    const response = await executeOperation(state, operation, request);
    await waitForRelease(state.holds.get(operationId));
    return response;
  }

  return {handleRequest, controls: createControls(state)};
}
