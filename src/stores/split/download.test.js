import {advanceUntil, startSplitSimulation} from '../../../dev/splitSimulation';
import {readBeatTimes} from '../../audio/files';
import {splitRetried} from '../slices/projects';

const FULL_STEM_TYPES = ['vocals', 'drums', 'bass', 'guitar', 'other'];

let phone;
beforeEach(async () => {
  phone = await startSplitSimulation();
  phone.api.setProgressPerPoll(100);
});
afterEach(() => phone.dispose());

const listRequestedStemTypes = () =>
  phone.api.getRequests('getStem').map(request => request.params.stemType);

async function storeTwoStems() {
  await phone.startImport();
  await advanceUntil(() => listRequestedStemTypes().length === 3);
}

async function retryUntilReady() {
  await phone.dispatch(splitRetried({projectId: phone.getProject().id}));
  await phone.waitForStatus('ready');
}

test.each([
  ['full', FULL_STEM_TYPES],
  ['vocals', ['vocals', 'instrumental']],
])(
  'stores one track per stem in %s mode',
  async (splitMode, expectedLabels) => {
    await phone.startImport({splitMode});
    await phone.waitForStatus('ready');

    expect(await phone.readTrackLabels()).toEqual(expectedLabels);
  },
);

test("stores the job's analysis, with the beat times in a file", async () => {
  const projectId = await phone.startImport();
  await phone.waitForStatus('ready');

  expect(phone.getProject().analysis).toEqual({
    bpm: 120,
    key: {tonic: 9, scale: 'minor'},
  });
  expect(await readBeatTimes(phone.services.fileSystem, projectId)).toEqual([
    0,
  ]);
});

test.each(['cutDownloads', 'corruptDownloads'])(
  'keeps nothing of %s',
  async control => {
    phone.api[control]();

    await phone.startImport();
    await phone.waitForStatus('failed');

    expect(phone.getProject().errorCode).toBe('download_failed');
    expect(await phone.listFiles()).toEqual(['source.m4a']);
  },
);

test('retries a failed download with the same job', async () => {
  phone.api.cutDownloads();
  await phone.startImport();
  await phone.waitForStatus('failed');

  phone.api.restoreDownloads();
  await retryUntilReady();

  expect(phone.api.getRequests('createJob')).toHaveLength(1);
  expect(await phone.readTrackLabels()).toEqual(FULL_STEM_TYPES);
});

test('keeps retrying a download that is rate limited', async () => {
  phone.api.refuseRequests('getStem', 'rate_limited', {count: 5});

  await phone.startImport();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.getProject().status).toBe('ready');
});

test('downloads only the missing stems after a relaunch', async () => {
  await storeTwoStems();

  await phone.relaunch();
  await phone.waitForStatus('ready');

  expect(listRequestedStemTypes().slice(3)).toEqual([
    'bass',
    'guitar',
    'other',
  ]);
});

test('uploads again, for one free split in all, when the stems expire', async () => {
  await storeTwoStems();
  phone.api.expireFiles();
  await phone.waitForStatus('failed');
  expect(phone.getProject().errorCode).toBe('expired');

  await retryUntilReady();

  expect(phone.api.getRequests('createUpload')).toHaveLength(2);
  expect(phone.api.getUsage().freeSplitsUsed).toBe(1);
});

test('keeps the job when the disk fills between stems', async () => {
  await storeTwoStems();

  phone.services.fileSystem.simulateFreeBytes(1_000_000);
  await phone.waitForStatus('failed');

  expect(phone.getProject()).toMatchObject({
    errorCode: 'insufficient_space',
    jobId: expect.any(String),
  });
});
