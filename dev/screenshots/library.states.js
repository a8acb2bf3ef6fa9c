import {readFileSync} from 'node:fs';
import path from 'node:path';
import {libraryFixtures} from '../../e2e/support/libraryDriver';
import {colors} from '../../src/constants/theme';
import {
  CORRUPT_RECORDING,
  createLongRecording,
  createRecording,
} from '../testing/recordings';
import {test as base} from './fixtures';

const test = base.extend(libraryFixtures);

const DAY_MS = 86_400_000;
const LONG_TITLE =
  'Llamó ű 曲 🎸 #1%, the second rehearsal with the new bridge and a much longer end';
const SONG = {
  name: 'Paper Lanterns.m4a',
  base64: readFileSync(path.join(__dirname, '../sample/song.m4a'), 'base64'),
};

const PROJECTS = [
  {title: 'Tuesday rehearsal', durationMs: 2_530_000, ageDays: 0.01},
  {
    title: 'Episode 12 interview',
    durationMs: 3_482_000,
    splitMode: 'vocals',
    ageDays: 1,
  },
  {title: 'Basement jam', durationMs: 465_000, status: 'failed', ageDays: 5},
  {title: 'Bridge idea', durationMs: 48_000, splitMode: 'none', ageDays: 7},
  {title: LONG_TITLE, durationMs: 7_384_000, status: 'cancelled', ageDays: 400},
].map(({ageDays, ...fields}) => ({
  ...fields,
  tracks: [],
  updatedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
}));

const waitForWaveform = page =>
  page.locator(`path[stroke="${colors.accentSoft}"]`).waitFor();

test('empty library', async ({app, capture}) => {
  await app.launch();
  await app.getText('No projects yet').waitFor();
  await capture('library-empty');
});

test('library list', async ({api, app, capture, library, page}) => {
  api.stallJobs(50);
  await app.launch({projects: PROJECTS});
  await library.openImport(SONG);
  await app.callService('network.simulateOnline', false);
  await waitForWaveform(page);
  await capture('import-offline');

  await app.tapButton('Split into 5 stems');
  await capture('progress-waiting-for-network');

  await app.tapButton('Back');
  await capture('library-queued-offline');

  await app.callService('network.simulateOnline', true);
  await app.getText('Just now').waitFor();
  await capture('library-list');
});

test('library actions', async ({app, capture, library, page}) => {
  await app.launch({projects: PROJECTS});
  await page.getByRole('searchbox').fill('polka');
  await capture('library-no-match');

  await page.getByRole('searchbox').fill('rehearsal');
  await capture('library-search');

  await app.tapButton('Options for Tuesday rehearsal');
  await capture('library-action-sheet');

  await app.tapButton('Rename');
  await page.getByRole('textbox', {name: 'Name'}).fill(' ');
  await capture('library-rename-invalid');

  await app.tapButton('Cancel');
  await library.chooseAction(LONG_TITLE, 'Delete');
  await capture('library-delete-confirmation');
});

test('import', async ({app, capture, library, page}) => {
  await app.launch();
  await app.tapButton('Import');
  await capture('import-no-file');

  await library.pickFile(CORRUPT_RECORDING);
  await app.getText("Can't read this file").waitFor();
  await capture('import-unreadable');

  await library.pickFile(SONG);
  await waitForWaveform(page);
  await capture('import-chosen');

  await library.chooseOption('Vocals + instrumental');
  await library.chooseOption(/^Speech/);
  await capture('import-music-or-speech');

  await Promise.all([page.waitForEvent('filechooser'), app.tapButton('Files')]);
  await capture('import-reading');
});

test('import problems', async ({app, capture, library, page}) => {
  await app.launch();
  await app.callService('incomingFiles.simulateShare', {
    ...SONG,
    name: `${LONG_TITLE}.m4a`,
  });
  await waitForWaveform(page);
  await capture('import-shared');

  await app.callService('fileSystem.simulateFreeBytes', 12_000_000);
  await library.pickFile(SONG);
  await app.getText('Not enough space').waitFor();
  await capture('import-too-little-space');

  await page.evaluate(() => {
    const {fileSystem} = window.preview.services;
    const {getSize} = fileSystem;
    fileSystem.getSize = async file =>
      file.endsWith('.m4a') ? 2.6e9 : getSize(file);
  });
  await library.pickFile(SONG);
  await app.getText('over 2 GB').waitFor();
  await capture('import-too-large');
});

test('import estimate', async ({app, capture, library}) => {
  await app.launch();
  await library.startSplit(createLongRecording());
  await app.getText('About 9 minutes').waitFor();
  await capture('import-estimate');
});

test('split progress', async ({api, app, capture, library}) => {
  const finishUpload = api.holdResponses('putUploadPart', {skipCount: 1});
  api.holdResponses('getStem', {skipCount: 2});
  api.setProgressPerPoll(62);
  api.stallJobs();
  await app.launch();
  await library.startSplit(
    createRecording('Paper Lanterns.wav', {seconds: 30, sampleRate: 48_000}),
  );

  async function captureWhen(text, name) {
    await app.getText(text).first().waitFor();
    await capture(`progress-${name}`);
  }

  await captureWhen('33%', 'uploading');
  await app.callService('network.simulateOnline', false);
  await captureWhen('Upload paused', 'paused');
  api.refuseRequests('getUpload', 'rate_limited', {retryAfterSeconds: 3});
  await app.callService('network.simulateOnline', true);
  await captureWhen('Reconnecting', 'reconnecting');
  finishUpload();
  await captureWhen('Waiting in line', 'queued');
  api.stallJobs(62);
  await captureWhen('62%', 'processing');
  api.resumeJobs();
  await captureWhen('40%', 'downloading');
  await app.tapButton('Cancel');
  await captureWhen('Cancel this split?', 'cancel-confirmation');
  await app.tapButton('Cancel split');
  await captureWhen('Split cancelled', 'cancelled');
});

test('split failures', async ({app, capture, library}) => {
  const errorCodes = [
    'separation_failed',
    'timeout',
    'expired',
    'quota_exceeded',
    'unreadable_audio',
    'download_failed',
    'insufficient_space',
  ];
  await app.launch({
    projects: errorCodes.map((errorCode, index) => ({
      title: `Basement jam ${index + 1}`,
      status: 'failed',
      errorCode,
      jobId: errorCode === 'download_failed' ? 'kept-job' : null,
    })),
  });
  for (const [index, errorCode] of errorCodes.entries()) {
    await library.getCard(`Basement jam ${index + 1}`, 'Failed').click();
    await capture(`progress-failed-${errorCode}`);
    await app.tapButton('Back');
  }
});
