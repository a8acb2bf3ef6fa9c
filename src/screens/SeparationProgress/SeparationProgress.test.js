import {act, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const JOB_ID = '6f1c2d3e-4a5b-4c6d-8e7f-901a2b3c4d5e';

const phone = setUpTestPhone();

async function openProject(fields) {
  await renderApp(phone.services, {projects: [{title: 'Demo', ...fields}]});
  await pressButton(/^Demo,/);
}

test.each([
  ['draft', 'Will upload when online'],
  ['uploading', 'Upload paused'],
  ['processing', "You're offline"],
  ['downloading', 'Download paused'],
])('offline in status %s, it says "%s"', async (status, name) => {
  phone.services.network.simulateOnline(false);

  await openProject({status});

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

test.each([
  ['timeout', 'The split timed out'],
  ['code_of_a_later_server', "The split didn't work"],
])('explains the failure %s', async (errorCode, name) => {
  await openProject({status: 'failed', errorCode});

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

describe('while a poll is unanswered', () => {
  beforeEach(() => {
    phone.api.holdResponses('getJob');
  });
  // Going offline ends the split's task.
  afterEach(() => act(() => phone.services.network.simulateOnline(false)));

  test("shows the job's progress and the time left", async () => {
    await openProject({
      status: 'processing',
      jobId: JOB_ID,
      progress: 62,
      estimatedRemainingMs: 24_000,
    });

    expect(await screen.findByText('About 25 seconds left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Separating, 62%')).toBeOnTheScreen();
  });

  async function retryWithoutQuota(fields) {
    phone.api.setUsage({freeSplitsUsed: 2});
    await openProject({status: 'failed', ...fields});
    await screen.findByText('0 free splits left', {
      includeHiddenElements: true,
    });
    await pressButton('Retry');
  }

  test('Retry opens the Paywall when no free split is left', async () => {
    await retryWithoutQuota({errorCode: 'quota_exceeded'});

    expect(
      await screen.findByRole('button', {name: /^Subscribe/}),
    ).toBeOnTheScreen();
  });

  test('Retry of a failed download needs no free split', async () => {
    await retryWithoutQuota({errorCode: 'download_failed', jobId: JOB_ID});

    expect(await screen.findByText('Downloading your stems')).toBeOnTheScreen();
  });
});
