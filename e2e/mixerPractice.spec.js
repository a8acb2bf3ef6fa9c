import {STEM_AMPLITUDE, STEM_FREQUENCIES_HZ} from '../dev/testing/tones';
import {test as base, expect} from './support/fixtures';
import {mixerFixtures} from './support/mixerDriver';

const test = base.extend(mixerFixtures);

const VOCALS_HZ = STEM_FREQUENCIES_HZ.vocals;
const MIN_CLICK_PEAK = 0.3;
// The third beat is late, as in a rehearsal that drifts.
const SONG = {
  analysis: {bpm: 60, key: {tonic: 9, scale: 'minor'}},
  beatTimesMs: [0, 1000, 2400, 3400, 4400],
  tracks: [{stemType: 'vocals'}],
};
const CLICK_ONLY = {...SONG, tracks: [{stemType: 'vocals', muted: true}]};

const createLoop = (loopStartMs, loopEndMs) => ({
  loopOn: true,
  loopStartMs,
  loopEndMs,
});

const pollPeak = mixer =>
  expect.poll(async () => (await mixer.measureOutput([], 1000)).left.peak);

test('the metronome follows a late beat, which a manual tempo ignores', async ({
  app,
  mixer,
}) => {
  await mixer.launch({...CLICK_ONLY, ...createLoop(2250, 2750)});
  await app.tapButton('Play');
  await app.tapButton('Metronome');

  await mixer.getSwitch('Click').click();
  await pollPeak(mixer).toBeGreaterThan(MIN_CLICK_PEAK);

  await mixer.getRadio('Manual').click();
  await pollPeak(mixer).toBeLessThan(0.001);
});

test('Double clicks between two beats', async ({app, mixer}) => {
  await mixer.launch({
    ...CLICK_ONLY,
    ...createLoop(250, 750),
    metronomeOn: true,
  });
  await app.tapButton('Play');
  await app.tapButton('Metronome, on');

  await mixer.getRadio('Double').click();
  await pollPeak(mixer).toBeGreaterThan(MIN_CLICK_PEAK);

  await mixer.getRadio('Song').click();
  await pollPeak(mixer).toBeLessThan(0.001);
});

test('tapping sets a manual tempo', async ({page, app, mixer}) => {
  await mixer.launch(SONG);
  await app.tapButton('Metronome');
  await app.getButton('Tap tempo').hover();
  const startMs = Date.now();
  for (const elapsedMs of [0, 400, 800]) {
    await page.clock.setFixedTime(startMs + elapsedMs);
    await app.tapButton('Tap tempo');
  }

  await mixer.expectValue('Tempo', '150 BPM');
  await expect(mixer.getRadio('Manual')).toBeChecked();
});

test('a count-in clicks before the song starts', async ({app, mixer}) => {
  await mixer.launch({...SONG, ...createLoop(0, 10_000), bpm: 40});
  await app.tapButton('Metronome');
  await mixer.getSwitch('Count-in').click();
  await mixer.closeSheet();
  await app.tapButton('Play');

  await expect(async () => {
    const {left} = await mixer.measureOutput([VOCALS_HZ], 1600);
    expect(left.peak).toBeGreaterThan(MIN_CLICK_PEAK);
    expect(left.amplitudes[0]).toBeLessThan(0.001);
  }).toPass({timeout: 30_000});
  await mixer.expectAudible(['vocals']);
});

test('twelve semitones double the frequency', async ({app, mixer}) => {
  await mixer.launch({...SONG, ...createLoop(0, 10_000)});
  await app.tapButton('Play');
  await app.tapButton(/^Speed and pitch/);
  await mixer.dragHorizontally(mixer.getSlider('Pitch'), 140);

  await expect
    .poll(
      async () =>
        (await mixer.measureOutput([2 * VOCALS_HZ])).left.amplitudes[0],
    )
    .toBeGreaterThan(STEM_AMPLITUDE / 3);
  await mixer.expectAudible([]);
});

test('half speed keeps the pitch and halves the tempo', async ({
  app,
  mixer,
}) => {
  await mixer.launch({...SONG, ...createLoop(0, 10_000)});
  await app.tapButton(/^Speed and pitch/);
  await mixer.dragHorizontally(mixer.getSlider('Speed'), -140);
  await mixer.closeSheet();
  await app.tapButton('Play');

  await mixer.expectAudible(['vocals']);
  await expect(app.getText('30 BPM')).toBeVisible();
});
