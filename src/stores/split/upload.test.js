import {
  advanceUntil,
  PART_COUNT,
  startSplitSimulation,
} from '../../../dev/splitSimulation';
import {toAbsolutePath} from '../../audio/files';
import {splitRetried} from '../slices/projects';

let phone;
beforeEach(async () => {
  phone = await startSplitSimulation();
});
afterEach(() => phone.dispose());

const countRequests = operationId => phone.api.getRequests(operationId).length;

const removeJitter = () => jest.spyOn(Math, 'random').mockReturnValue(0);

/** Rounded down to whole seconds, which removes the simulated latency. */
function listIntervalSeconds(operationId) {
  const times = phone.api
    .getRequests(operationId)
    .map(request => request.receivedAtMs);
  return times
    .slice(1)
    .map((time, index) => Math.floor((time - times[index]) / 1000));
}

async function uploadHalf() {
  await phone.startImport();
  await advanceUntil(() => phone.getProject().progress >= 50);
}

test('sends the split options, and no title, with the job', async () => {
  await phone.startImport({
    title: 'Demo',
    splitMode: 'vocals',
    audioType: 'speech',
  });
  await phone.waitForStatus('queued');

  expect(phone.api.getRequests('createJob')[0].body).toEqual({
    uploadId: phone.getProject().uploadId,
    mode: 'vocals',
    audioType: 'speech',
    sampleRate: 44100,
  });
});

test('holds an offline import until the network returns', async () => {
  phone.setOnline(false);
  await phone.startImport();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.getProject()).toMatchObject({
    status: 'draft',
    isRetrying: false,
  });

  phone.setOnline(true);
  await phone.waitForStatus('ready');

  expect(countRequests('createUpload')).toBe(1);
});

test('resumes after a relaunch without sending a part twice', async () => {
  await uploadHalf();

  await phone.relaunch();
  await phone.waitForStatus('ready');

  expect(countRequests('putUploadPart')).toBe(PART_COUNT);
});

test('resumes after a network loss without sending a part twice', async () => {
  await uploadHalf();

  phone.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  phone.setOnline(true);
  await phone.waitForStatus('ready');

  expect(countRequests('putUploadPart')).toBe(PART_COUNT);
});

test('starts a new upload when the paused one has expired', async () => {
  await uploadHalf();

  phone.setOnline(false);
  phone.api.expireFiles();
  phone.setOnline(true);
  await phone.waitForStatus('ready');

  expect(countRequests('createUpload')).toBe(2);
});

test('repeats only the parts that failed', async () => {
  phone.api.refuseRequests('putUploadPart', 'storage_full', {count: 2});

  await phone.startImport();
  await phone.waitForStatus('ready');

  expect(countRequests('putUploadPart')).toBe(PART_COUNT + 2);
});

test('doubles the backoff up to 30 s', async () => {
  removeJitter();
  phone.api.refuseRequests('createUpload', 'service_unavailable', {count: 7});

  await phone.startImport();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listIntervalSeconds('createUpload')).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('waits for Retry-After on a 429', async () => {
  removeJitter();
  phone.api.refuseRequests('createJob', 'rate_limited', {
    retryAfterSeconds: 45,
  });

  await phone.startImport();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listIntervalSeconds('createJob')).toEqual([45]);
  expect(phone.getProject().status).toBe('ready');
});

test.each([
  ['createUpload', 'file_too_large'],
  ['completeUpload', 'unreadable_audio'],
  ['createJob', 'quota_exceeded'],
])('fails when %s is refused with %s', async (operationId, errorCode) => {
  phone.api.refuseRequests(operationId, errorCode);

  await phone.startImport();
  await phone.waitForStatus('failed');

  expect(phone.getProject().errorCode).toBe(errorCode);
});

test('mirrors a purchase and reuses the upload after quota_exceeded', async () => {
  phone.api.setUsage({freeSplitsUsed: 2});
  const projectId = await phone.startImport();
  await phone.waitForStatus('failed');
  await jest.advanceTimersByTimeAsync(1000);

  await phone.services.billing.simulateSubscription('weekly');
  await phone.dispatch(splitRetried({projectId}));
  await phone.waitForStatus('ready');

  expect(countRequests('putUploadPart')).toBe(PART_COUNT);
});

test('creates one job when the app is killed before the response', async () => {
  await phone.startImport();
  await advanceUntil(() => countRequests('createJob') === 1);

  await phone.relaunch();
  await phone.waitForStatus('ready');

  expect(phone.api.getUsage().freeSplitsUsed).toBe(1);
});

test('uploads nothing when the stems would not fit', async () => {
  phone.services.fileSystem.simulateFreeBytes(100_000_000);

  await phone.startImport({durationMs: 180_000});
  await phone.waitForStatus('failed');

  expect(phone.getProject().errorCode).toBe('insufficient_space');
  expect(countRequests('createUpload')).toBe(0);
});

test('fails when the source file is gone', async () => {
  const {fileSystem} = phone.services;
  phone.setOnline(false);
  await phone.startImport();
  await fileSystem.remove(
    toAbsolutePath(fileSystem, phone.getProject().sourceFile),
  );

  phone.setOnline(true);
  await phone.waitForStatus('failed');

  expect(phone.getProject().errorCode).toBe('source_missing');
});
