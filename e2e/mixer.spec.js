import {STEM_AMPLITUDE, STEM_FREQUENCIES_HZ} from '../dev/testing/tones';
import {test as base, expect} from './support/fixtures';
import {mixerFixtures} from './support/mixerDriver';

const test = base.extend(mixerFixtures);

// A loop over the whole song keeps it playing however long a test takes.
const ENDLESS = {loopOn: true, loopStartMs: 0, loopEndMs: 10_000};
const CENTERED_AMPLITUDE = STEM_AMPLITUDE * Math.SQRT1_2;

/** The level of the vocal tone in each channel, relative to an untouched stem. */
async function measureVocalGains(mixer) {
  const {left, right} = await mixer.measureOutput([STEM_FREQUENCIES_HZ.vocals]);
  return [left, right].map(
    ({amplitudes}) => amplitudes[0] / CENTERED_AMPLITUDE,
  );
}

const expectVocalGains = (mixer, gains) =>
  expect
    .poll(() => measureVocalGains(mixer))
    .toEqual(gains.map(gain => expect.closeTo(gain, 1)));

test('acceptance 3: Karaoke mutes the vocals and the other tracks play', async ({
  app,
  mixer,
}) => {
  await mixer.launch(ENDLESS);
  await mixer.getSwitch('Karaoke').click();
  await app.tapButton('Play');

  await expect(mixer.getSwitch('Mute Vocals')).toBeChecked();
  await mixer.expectAudible(['drums', 'bass', 'guitar', 'other']);
});

test('acceptance 4: only a solo bass is audible, then every unmuted track', async ({
  app,
  mixer,
}) => {
  await mixer.launch(ENDLESS);
  await mixer.getSwitch('Mute Drums').click();
  await app.tapButton('Play');

  await mixer.getSwitch('Solo Bass').click();
  await mixer.expectAudible(['bass']);

  await mixer.getSwitch('Solo Bass').click();
  await mixer.expectAudible(['vocals', 'bass', 'guitar', 'other']);
});

test('Vocals only plays the vocals alone', async ({app, mixer}) => {
  await mixer.launch(ENDLESS);
  await mixer.getSwitch('Vocals only').click();
  await app.tapButton('Play');
  await mixer.expectAudible(['vocals']);
});

test('a fader is heard before it is released', async ({page, app, mixer}) => {
  await mixer.launch(ENDLESS);
  await app.tapButton('Play');

  await mixer.startDrag(mixer.getSlider('Vocals volume'), 100);
  await expectVocalGains(mixer, [2, 2]);

  await page.mouse.up();
  await mixer.expectValue('Vocals volume', '+6.0 dB');
});

test('a hard left pan leaves the right channel silent', async ({
  app,
  mixer,
}) => {
  await mixer.launch(ENDLESS);
  await mixer.dragHorizontally(mixer.getSlider('Vocals pan'), -130);
  await app.tapButton('Play');
  await expectVocalGains(mixer, [Math.SQRT2, 0]);
});

test('a double tap resets a fader and a pan', async ({mixer}) => {
  await mixer.launch({tracks: [{stemType: 'vocals', volumeDb: -20, pan: 60}]});
  await mixer.getSlider('Vocals volume').dblclick();
  await mixer.getSlider('Vocals pan').dblclick({position: {x: 10, y: 20}});

  await mixer.expectValue('Vocals volume', '0.0 dB');
  await mixer.expectValue('Vocals pan', 'Center');
});

test('a mic model is heard live, until Reset', async ({app, mixer}) => {
  await mixer.launch({...ENDLESS, tracks: [{stemType: 'bass'}]});
  const measureGain = async () =>
    (await mixer.measureOutput([STEM_FREQUENCIES_HZ.bass])).left.amplitudes[0] /
    CENTERED_AMPLITUDE;
  await app.tapButton('Play');
  await expect.poll(measureGain).toBeCloseTo(1, 1);

  await app.tapButton('Bass FX');
  await mixer.getRadio('Blues Bullet').click();
  await expect.poll(measureGain).toBeLessThan(0.5);

  await app.tapButton('Reset');
  await expect.poll(measureGain).toBeCloseTo(1, 1);
});

test('the mix survives a restart', async ({app, mixer}) => {
  await mixer.launch({tracks: [{id: 'vocals', stemType: 'vocals'}]});
  await mixer.getSwitch('Mute Vocals').click();
  await app.tapButton('Vocals FX');
  await mixer.dragHorizontally(mixer.getSlider('Delay feedback'), 150);
  await expect
    .poll(
      async () =>
        (await app.readStoredSlice('tracks')).entities.vocals.delayFeedback,
    )
    .toBe(90);

  await app.launch();
  await mixer.openProject();

  await expect(mixer.getSwitch('Mute Vocals')).toBeChecked();
  await app.tapButton('Vocals FX');
  await mixer.expectValue('Delay feedback', '90%');
});

test('the meter reports a mix above the limiter, which the output stays below', async ({
  page,
  app,
  mixer,
}) => {
  const loudTake = {kind: 'recording', volumeDb: 6, pan: -100};
  await mixer.launch({...ENDLESS, tracks: Array(5).fill(loudTake)});
  await app.tapButton('Play');

  await expect(page.getByLabel('Master level, too loud')).toBeVisible();
  await expect
    .poll(async () => (await mixer.measureOutput([])).left.peak)
    .toBeCloseTo(10 ** (-0.3 / 20), 2);
});

test('the other tracks play when one file is missing', async ({app, mixer}) => {
  app.allowConsoleMessage(/Reported to diagnostics/);
  await mixer.launch({
    ...ENDLESS,
    tracks: [{stemType: 'vocals', isFileMissing: true}, {stemType: 'bass'}],
  });
  await expect(app.getText('Audio file is missing')).toBeVisible();
  await app.tapButton('Play');
  await mixer.expectAudible(['bass']);
});
