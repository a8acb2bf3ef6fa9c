import {readFileSync, writeFileSync} from 'node:fs';
import {unzipSync} from 'fflate';
import {decodeFile} from '../dev/testing/audio/decodeFile';
import {getAmplitude, getMaxError} from '../dev/testing/audio/measurements';
import {STEM_AMPLITUDE, STEM_FREQUENCIES_HZ} from '../dev/testing/tones';
import {openExport, stallRendering} from './support/exportDriver';
import {test as base, expect} from './support/fixtures';
import {mixerFixtures} from './support/mixerDriver';

/** 80 dB below a stem. */
const SILENT_AMPLITUDE = STEM_AMPLITUDE / 10_000;

const test = base.extend({
  ...mixerFixtures,

  /** Taps a destination, which in the preview downloads the file. */
  receiveFile: ({app, page}, provide) =>
    provide(async buttonName => {
      await app.getButton(buttonName).waitFor();
      const downloadEvent = page.waitForEvent('download');
      await app.tapButton(buttonName);
      const download = await downloadEvent;
      return {name: download.suggestedFilename(), path: await download.path()};
    }),
});

/** Returns the amplitude of a stem's tone in each channel. */
const measureStem = ({channels, sampleRate}, stemType) =>
  channels.map(samples =>
    getAmplitude(samples, STEM_FREQUENCIES_HZ[stemType], sampleRate),
  );

const listAudibleStems = audio =>
  Object.keys(STEM_FREQUENCIES_HZ).filter(
    stemType =>
      Math.max(...measureStem(audio, stemType)) > STEM_AMPLITUDE / 100,
  );

test('acceptance 10: vocals panned left, with reverb, are only in the left channel of the WAV', async ({
  app,
  mixer,
  receiveFile,
}) => {
  await mixer.launch({
    tracks: [{stemType: 'vocals', reverbMix: 30}, {stemType: 'bass'}],
  });
  await mixer.dragHorizontally(mixer.getSlider('Vocals pan'), -300);
  await mixer.expectValue('Vocals pan', '100 L');
  await app.tapButton('Export');
  await app.tapButton('Export mix');
  const file = await receiveFile('Share');

  const audio = decodeFile(file.path);
  const [vocalsLeft, vocalsRight] = measureStem(audio, 'vocals');
  const [bassLeft, bassRight] = measureStem(audio, 'bass');
  expect(file.name).toBe('Paper Lanterns.wav');
  expect(vocalsLeft).toBeGreaterThan(STEM_AMPLITUDE / 10);
  expect(vocalsRight).toBeLessThan(SILENT_AMPLITUDE);
  expect(Math.min(bassLeft, bassRight)).toBeGreaterThan(STEM_AMPLITUDE / 2);
});

test('acceptance 11: without the mastering app, a message explains how to get it', async ({
  app,
  page,
}) => {
  await openExport(app);
  await page.evaluate(() => {
    window.preview.services.links.openUrl = async url => {
      window.openedUrl = url;
    };
  });
  await app.tapButton('Export mix');
  await app.tapButton('Send to mastering app');

  await expect(app.getText("Takeapart Master isn't installed")).toBeVisible();
  await app.tapButton('Get the app');
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'https://example.com/mastering',
  );
});

test('the zip holds each stem alone in its own file', async ({
  app,
  mixer,
  receiveFile,
}, testInfo) => {
  const title = 'Llamó ű 曲 🎸 #1%';
  await openExport(app, {title, durationMs: 2000});
  await mixer.getRadio(/^Each stem/).click();
  await app.tapButton('Export stems');
  const {path} = await receiveFile('Save to Files');

  const entries = Object.entries(unzipSync(readFileSync(path)));
  const stemsByName = entries.map(([name, bytes]) => {
    const entryPath = testInfo.outputPath('entry.wav');
    writeFileSync(entryPath, bytes);
    return [name, ...listAudibleStems(decodeFile(entryPath))];
  });
  expect(stemsByName).toEqual([
    [`${title} - Vocals.wav`, 'vocals'],
    [`${title} - Drums.wav`, 'drums'],
    [`${title} - Bass.wav`, 'bass'],
    [`${title} - Guitar.wav`, 'guitar'],
    [`${title} - Other.wav`, 'other'],
  ]);
});

test('the loop region is exported sample-exact, at the original speed and key', async ({
  app,
  mixer,
  receiveFile,
}) => {
  await openExport(app, {
    loopOn: true,
    loopStartMs: 1230,
    loopEndMs: 3450,
    speed: 0.5,
    pitchSemitones: 3,
    metronomeOn: true,
  });
  await mixer.getRadio('Selected track. Vocals').click();
  await mixer.getSwitch('Loop region only').click();
  await app.tapButton('Export track');
  const file = await receiveFile('Share');

  const {channels, sampleRate} = decodeFile(file.path);
  const getExpectedSample = frame =>
    STEM_AMPLITUDE *
    Math.sin(
      2 * Math.PI * STEM_FREQUENCIES_HZ.vocals * (1.23 + frame / sampleRate),
    );
  expect(file.name).toBe('Paper Lanterns - Vocals (loop).wav');
  expect(channels[0]).toHaveLength(Math.round(2.22 * sampleRate));
  // A shift by one frame would cause an error of 0.008.
  expect(getMaxError(channels[0], getExpectedSample)).toBeLessThan(0.0001);
});

test('a karaoke mix is exported as M4A at the sample rate in Settings', async ({
  app,
  mixer,
  receiveFile,
}) => {
  await app.launch({
    projects: [{durationMs: 2000}],
    settings: {sampleRate: 48000},
  });
  await mixer.openProject();
  await mixer.getSwitch('Karaoke').click();
  await app.tapButton('Export');
  await mixer.getRadio('M4A').click();
  await app.tapButton('Export mix');

  const audio = decodeFile((await receiveFile('Share')).path);
  expect(audio.container).toContain('m4a');
  expect(audio.sampleRate).toBe(48000);
  expect(listAudibleStems(audio)).toEqual(['drums', 'bass', 'guitar', 'other']);
});

test('Cancel returns to the choices at once, while a block still renders', async ({
  app,
  mixer,
  page,
}) => {
  await openExport(app);
  await stallRendering(page, {afterBlockCount: 0});
  await app.tapButton('Export mix');
  await expect(mixer.getRadio('M4A')).toBeDisabled();

  await app.tapButton('Cancel');

  await expect(mixer.getRadio('M4A')).toBeEnabled();
});

test('closing the screen during an export asks first', async ({app, page}) => {
  await openExport(app);
  await stallRendering(page, {afterBlockCount: 0});
  await app.tapButton('Export mix');

  await app.tapButton('Close');
  await app.tapButton('Leave');

  await expect(app.getButton('Play')).toBeVisible();
});
