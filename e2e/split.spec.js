import {createRecording} from '../dev/testing/recordings';
import {test as base, expect} from './support/fixtures';
import {FULL_STEM_NAMES, libraryFixtures} from './support/libraryDriver';

const test = base.extend(libraryFixtures);

test('a split shows its upload, then its separation, then the Mixer', async ({
  api,
  app,
  library,
}) => {
  const finishUpload = api.holdResponses('putUploadPart');
  api.stallJobs(50);

  await app.launch();
  await library.startSplit(createRecording('Demo.m4a'));
  await expect(app.getText('Uploading your recording')).toBeVisible();

  finishUpload();
  await expect(app.getText('Splitting your song')).toBeVisible();

  api.resumeJobs();
  await library.expectMixerTracks(FULL_STEM_NAMES);
});

test('acceptance 7: a third split shows the Paywall, and proceeds after a purchase', async ({
  api,
  app,
  library,
}) => {
  api.setUsage({freeSplitsUsed: 2});
  await app.launch();
  await expect(app.getButton('0 free splits left')).toBeVisible();

  await library.startSplit(createRecording('Demo.wav'));
  await expect(app.getButton(/^Subscribe/)).toBeVisible();
  expect(api.getRequests('createUpload')).toEqual([]);

  await app.tapButton(/^Subscribe/);
  await library.expectMixerTracks(FULL_STEM_NAMES);
});

test('acceptance 8: an offline import uploads by itself once online', async ({
  api,
  app,
  context,
  library,
}) => {
  await app.launch();
  await library.openImport(createRecording('Demo.wav'));
  await context.setOffline(true);
  await app.tapButton('Split into 5 stems');
  await app.tapButton('Back');

  await expect(library.getCard('Demo', 'Processing')).toContainText(
    'Will upload when online',
  );
  expect(api.getRequests('createUpload')).toEqual([]);

  await context.setOffline(false);
  await expect(library.getCard('Demo', 'Ready')).toBeVisible();
});

test('acceptance 9: a failed job shows Failed with Retry and uses no free split', async ({
  api,
  app,
  library,
}) => {
  api.failNextJob();
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));
  await expect(app.getText("The split didn't work")).toBeVisible();
  await app.tapButton('Back');

  await expect(library.getCard('Demo', 'Failed')).toBeVisible();
  await expect(app.getButton('2 free splits left')).toBeVisible();
  expect(api.getUsage().freeSplitsUsed).toBe(0);

  await app.tapButton('Retry Demo');
  await expect(library.getCard('Demo', 'Ready')).toBeVisible();
});

test('a split survives the app being killed during the download', async ({
  api,
  app,
  library,
}) => {
  const finishDownload = api.holdResponses('getStem', {skipCount: 2});
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));
  await expect.poll(() => api.getRequests('getStem')).toHaveLength(3);

  await app.launch();
  await library.getCard('Demo', 'Processing').click();
  finishDownload();

  await library.expectMixerTracks(FULL_STEM_NAMES);
});

test('Cancel stops the job and returns the free split', async ({
  api,
  app,
  library,
}) => {
  api.stallJobs(50);
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));
  await expect(app.getText('Splitting your song')).toBeVisible();

  await app.tapButton('Cancel');
  await app.tapButton('Cancel split');
  await app.tapButton('Back');

  await expect(library.getCard('Demo', 'Cancelled')).toBeVisible();
  await expect(app.getButton('2 free splits left')).toBeVisible();
  expect(api.getRequests('cancelJob')).toHaveLength(1);
});

test('a cut download is rejected, and Retry succeeds', async ({
  api,
  app,
  library,
}) => {
  api.cutDownloads();
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));
  await expect(app.getText("Couldn't download your stems")).toBeVisible();

  api.restoreDownloads();
  await app.tapButton('Retry');

  await library.expectMixerTracks(FULL_STEM_NAMES);
});

test('a failed split can be opened with its original audio', async ({
  api,
  app,
  library,
}) => {
  api.failNextJob();
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));

  await app.tapButton('Open without stems');

  await library.expectMixerTracks(['Original']);
});
