import {startSplitSimulation} from '../../../dev/splitSimulation';
import {selectFreeSplitsLeft} from '../slices/account/selectors';
import {foregroundChanged} from '../slices/device';
import {splitRetried} from '../slices/projects';

const HOUR_MS = 3_600_000;

let phone;
let projectId;
beforeEach(async () => {
  phone = await startSplitSimulation();
  phone.api.stallJobs(40);
  projectId = await phone.startImport();
  await phone.waitForStatus('processing');
});
afterEach(() => phone.dispose());

async function countPollsDuring(durationMs) {
  const initialCount = phone.api.getRequests('getJob').length;
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone.api.getRequests('getJob').length - initialCount;
}

async function relaunchAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await phone.relaunch();
  await jest.advanceTimersByTimeAsync(5000);
}

test('mirrors the progress and the reserved free split', async () => {
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getProject().progress).toBe(40);
  expect(selectFreeSplitsLeft(phone.getState())).toBe(1);
});

test('polls every 3 s', async () => {
  expect(await countPollsDuring(10_000)).toBe(3);
});

test('does not poll in the background', async () => {
  await phone.dispatch(foregroundChanged(false));

  expect(await countPollsDuring(60_000)).toBe(0);
});

test('polls at once on return to the foreground', async () => {
  await phone.dispatch(foregroundChanged(false));
  await phone.dispatch(foregroundChanged(true));

  expect(await countPollsDuring(500)).toBe(1);
});

test('polls at once at launch', async () => {
  await phone.relaunch();

  expect(await countPollsDuring(500)).toBe(1);
});

test('keeps waiting just under 2 hours', async () => {
  await relaunchAfter(2 * HOUR_MS - 60_000);

  expect(phone.getProject().status).toBe('processing');
});

test('times out and refunds a job that is unfinished after 2 hours', async () => {
  await relaunchAfter(2 * HOUR_MS);

  expect(phone.getProject()).toMatchObject({
    status: 'failed',
    errorCode: 'timeout',
  });
  expect(selectFreeSplitsLeft(phone.getState())).toBe(2);
});

test('completes a job that finished while the app was closed for 3 hours', async () => {
  phone.api.resumeJobs();
  phone.api.setProgressPerPoll(100);

  await relaunchAfter(3 * HOUR_MS);

  expect(phone.getProject().status).toBe('ready');
});

test("records the server's reason and the refund when the job fails", async () => {
  phone.api.failNextJob('separation_failed');

  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.getProject()).toMatchObject({
    status: 'failed',
    errorCode: 'separation_failed',
  });
  expect(selectFreeSplitsLeft(phone.getState())).toBe(2);
});

test('retries a failed job without uploading again', async () => {
  phone.api.failNextJob();
  await phone.waitForStatus('failed');
  phone.api.resumeJobs();

  await phone.dispatch(splitRetried({projectId}));
  await phone.waitForStatus('ready');

  expect(phone.api.getRequests('createUpload')).toHaveLength(1);
});
