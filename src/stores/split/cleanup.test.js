import {advanceUntil, startSplitSimulation} from '../../../dev/splitSimulation';
import {STORAGE_KEY} from '../persistence';
import {selectFreeSplitsLeft} from '../slices/account/selectors';
import {appStarted} from '../slices/device';
import {projectDeleted, splitCancelled, splitRetried} from '../slices/projects';
import {deleteProject} from '../slices/projects/thunks';

let phone;
let projectId;
beforeEach(async () => {
  phone = await startSplitSimulation();
  projectId = await phone.startImport();
});
afterEach(() => phone.dispose());

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(60_000);

describe.each([
  'putUploadPart',
  'completeUpload',
  'createJob',
  'getJob',
  'getStem',
])('while the response to %s is late', operationId => {
  async function dispatchBeforeResponse(action) {
    const releaseResponses = phone.api.holdResponses(operationId);
    await advanceUntil(() => phone.api.getRequests(operationId).length > 0);
    await phone.dispatch(action);
    releaseResponses();
    await advanceOneMinute();
  }

  test('a cancelled project stays cancelled and uses no free split', async () => {
    await dispatchBeforeResponse(splitCancelled({projectId}));

    expect(phone.getProject().status).toBe('cancelled');
    expect(await phone.listFiles()).toEqual(['source.m4a']);
    expect(selectFreeSplitsLeft(phone.getState())).toBe(2);
  });

  test('a deleted project stays deleted, on the phone and the server', async () => {
    await dispatchBeforeResponse(deleteProject(projectId));

    expect(phone.getProject()).toBeUndefined();
    expect(await phone.listFiles()).toBeNull();
    expect(phone.api.getUploads()).toEqual([]);
  });
});

test('a finished split leaves no audio on the server', async () => {
  await phone.waitForStatus('ready');
  await advanceOneMinute();

  expect(phone.api.getJobs()).toEqual([]);
  expect(phone.api.getUploads()).toEqual([]);
});

test('a delete made offline reaches the server after a relaunch', async () => {
  await phone.waitForStatus('processing');
  phone.setOnline(false);
  await phone.dispatch(deleteProject(projectId));
  await phone.relaunch();
  expect(phone.api.getJobs()).toHaveLength(1);

  phone.setOnline(true);
  await advanceOneMinute();

  expect(phone.api.getJobs()).toEqual([]);
});

test('a delayed cancellation refunds the last free split before a retry needs it', async () => {
  phone.api.setUsage({freeSplitsUsed: 1});
  await phone.waitForStatus('processing');
  phone.api.refuseRequests('cancelJob', 'service_unavailable', {count: 4});

  await phone.dispatch(splitCancelled({projectId}));
  await phone.dispatch(splitRetried({projectId}));
  await advanceOneMinute();

  expect(phone.getProject().status).toBe('ready');
});

test('a launch removes the files of a project that no longer exists', async () => {
  await phone.waitForStatus('ready');
  await phone.dispatch(projectDeleted({projectId}));
  expect(await phone.listFiles()).not.toBeNull();

  await phone.relaunch();
  await advanceOneMinute();

  expect(await phone.listFiles()).toBeNull();
});

test('a launch removes no file when the stored state is unreadable', async () => {
  await advanceOneMinute();
  const expectedFiles = await phone.listFiles();
  await phone.services.storage.setItem(STORAGE_KEY, '{"projects":');
  // redux-persist logs the parse error.
  jest.spyOn(console, 'log').mockImplementation();

  await phone.relaunch();
  await phone.dispatch(appStarted());
  await advanceOneMinute();

  expect(await phone.listFiles()).toEqual(expectedFiles);
});
