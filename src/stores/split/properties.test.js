import fc from 'fast-check';
import {startSplitSimulation} from '../../../dev/splitSimulation';
import {foregroundChanged} from '../slices/device';
import {splitCancelled, splitRetried} from '../slices/projects';
import {selectCleanupRequests} from '../slices/projects/selectors';
import {deleteProject} from '../slices/projects/thunks';

const RUN_PARAMETERS = {seed: 20270109, numRuns: 60};
// Longer than any backoff that the events can cause, plus a whole split.
const SETTLING_MS = 180_000;

const EVENTS = {
  goOffline: phone => phone.setOnline(false),
  goOnline: phone => phone.setOnline(true),
  reconnect(phone) {
    phone.setOnline(false);
    phone.setOnline(true);
  },
  enterBackground: phone => phone.dispatch(foregroundChanged(false)),
  enterForeground: phone => phone.dispatch(foregroundChanged(true)),
  relaunch: phone => phone.relaunch(),
  refuseParts: ({api}) =>
    api.refuseRequests('putUploadPart', 'internal_error', {count: 2}),
  limitJobs: ({api}) =>
    api.refuseRequests('createJob', 'rate_limited', {retryAfterSeconds: 2}),
  refuseCancel: ({api}) =>
    api.refuseRequests('cancelJob', 'service_unavailable'),
  failJob: ({api}) => api.failNextJob(),
  cutDownloads: ({api}) => api.cutDownloads(),
  expireFiles: ({api}) => api.expireFiles(),
  retry: (phone, projectId) => phone.dispatch(splitRetried({projectId})),
  async cancelAndRetry(phone, projectId) {
    await phone.dispatch(splitCancelled({projectId}));
    await phone.dispatch(splitRetried({projectId}));
  },
};

// An undisturbed split takes about 1.5 simulated seconds.
const scheduleArbitrary = fc.array(
  fc.record({
    eventName: fc.constantFrom(...Object.keys(EVENTS)),
    delayMs: fc.noBias(fc.nat(1500)),
  }),
  {minLength: 1, maxLength: 8},
);

async function removeFaultsAndSettle(phone) {
  phone.api.restoreDownloads();
  phone.api.failNextJob(null);
  phone.setOnline(true);
  await phone.dispatch(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(SETTLING_MS);
}

/** Runs `check` after each generated schedule of faults and user actions. */
function checkAfterAnySchedule(check) {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
    const phone = await startSplitSimulation();
    try {
      phone.api.setProgressPerPoll(100);
      const projectId = await phone.startImport({splitMode: 'vocals'});
      for (const {eventName, delayMs} of schedule) {
        await jest.advanceTimersByTimeAsync(delayMs);
        await EVENTS[eventName](phone, projectId);
      }
      await check(phone, projectId);
      expect(phone.reportError).not.toHaveBeenCalled();
    } finally {
      await phone.dispose();
    }
  });
  return fc.assert(property, RUN_PARAMETERS);
}

/** Two retries: a kept job can turn out to have expired. */
async function finishSplit(phone, projectId) {
  await removeFaultsAndSettle(phone);
  for (let retryCount = 0; retryCount < 2; retryCount += 1) {
    await phone.dispatch(splitRetried({projectId}));
    await jest.advanceTimersByTimeAsync(SETTLING_MS);
  }
}

test('a split ends with each stem in its own track and no stray file', () =>
  checkAfterAnySchedule(async (phone, projectId) => {
    await finishSplit(phone, projectId);

    const trackFiles = Object.values(phone.getProject().stemTrackIds).flatMap(
      id => [`${id}.wav`, `${id}.wav.peaks`],
    );
    expect(await phone.readTrackLabels()).toEqual(['vocals', 'instrumental']);
    expect(new Set(await phone.listFiles())).toEqual(
      new Set(['source.m4a', 'beats.json', ...trackFiles]),
    );
  }));

test('a cancelled split stays cancelled and leaves nothing running on the server', () =>
  checkAfterAnySchedule(async (phone, projectId) => {
    await phone.dispatch(splitCancelled({projectId}));
    const {status, jobId} = phone.getProject();
    // A split that has reached its last stem keeps its job.
    fc.pre(status === 'cancelled' && jobId === null);
    await removeFaultsAndSettle(phone);

    expect(phone.getProject().status).toBe('cancelled');
    expect(await phone.listFiles()).toEqual(['source.m4a']);
    expect(phone.api.getJobs().filter(job => job.state !== 'failed')).toEqual(
      [],
    );
  }));

test('a deleted project leaves no record, file or live job', () =>
  checkAfterAnySchedule(async (phone, projectId) => {
    await phone.dispatch(deleteProject(projectId));
    await removeFaultsAndSettle(phone);

    expect(phone.getState()).toMatchObject({
      projects: {ids: []},
      tracks: {ids: []},
    });
    expect(selectCleanupRequests(phone.getState())).toEqual([]);
    expect(await phone.listFiles()).toBeNull();
    expect(phone.api.getJobs().filter(job => job.state !== 'failed')).toEqual(
      [],
    );
  }));
