import {openExport, stallRendering} from '../../e2e/support/exportDriver';
import {test} from './fixtures';

const STEMS = ['vocals', 'drums', 'bass', 'guitar', 'other'].map(stemType => ({
  stemType,
}));
const TAKE = {
  kind: 'recording',
  name: 'Take 1',
  durationMs: 600,
  startOffsetMs: 6000,
  volumeDb: 6,
  delayMix: 50,
  delayMs: 1100,
  delayFeedback: 60,
};
const SONG = {durationMs: 204_000, tracks: [...STEMS, TAKE]};
// Parts that enter and leave one by one give the exported waveform a shape.
const SHORT_SONG = {
  tracks: [
    ...STEMS.map((stem, index) => ({
      ...stem,
      startOffsetMs: 1500 * index,
      durationMs: 20_000 - 4000 * index,
    })),
    TAKE,
  ],
};

const chooseOption = (page, name) => page.getByRole('radio', {name}).click();

test('export targets and rendering', async ({app, capture, page}) => {
  await openExport(app, SONG);
  await capture('export-mix');

  await chooseOption(page, 'Selected track');
  await chooseOption(page, 'Take 1');
  await capture('export-track');

  await chooseOption(page, 'Each stem');
  await capture('export-stems');

  await app.callService('fileSystem.simulateFreeBytes', 120_000_000);
  await app.tapButton('Export stems');
  await capture('export-too-little-space');

  await chooseOption(page, 'Full mix');
  await stallRendering(page, {afterBlockCount: 4});
  await app.tapButton('Export mix');
  await app.getText('39%').waitFor();
  await capture('export-rendering');

  await app.tapButton('Close');
  await capture('export-leave-confirmation');
});

test('export ready', async ({app, capture, page}) => {
  await openExport(app, SHORT_SONG);
  await app.tapButton('Export mix');
  await app.tapButton('Send to mastering app');
  await capture('export-mastering-app-missing');

  await app.tapButton('Not now');
  await capture('export-ready');

  await chooseOption(page, 'Each stem');
  await app.tapButton('Export stems');
  await app.tapButton('Save to Files');
  await capture('export-stems-saved');
});

test('export of a loop at practice speed', async ({app, capture, page}) => {
  await openExport(app, {
    ...SONG,
    speed: 0.75,
    loopOn: true,
    loopStartMs: 62_500,
    loopEndMs: 82_500,
  });
  await page.getByRole('switch', {name: 'Loop region only'}).click();
  await capture('export-loop');
});

test('export problems', async ({app, capture, page}) => {
  app.allowConsoleMessage(/Reported to diagnostics/);
  await openExport(app, {tracks: [STEMS[0], {...TAKE, isFileMissing: true}]});
  await capture('export-missing-track');

  await page.evaluate(() => {
    window.preview.services.fileSystem.appendBase64 = () =>
      Promise.reject(new Error('EIO'));
  });
  await app.tapButton('Export mix');
  await app.getButton('Try again').waitFor();
  await capture('export-failed');
});

test('export too long for WAV', async ({app, capture}) => {
  await openExport(app, {durationMs: 25_200_000, tracks: [{kind: 'original'}]});
  await capture('export-too-long');
});
