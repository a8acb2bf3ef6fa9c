import {FREE_RECORDING_COUNT} from '../src/constants/account';
import {formatPosition} from '../src/utils/mixer/format';
import {getClipRange} from '../src/utils/mixer/takeTiming';
import {test as base, expect} from './support/fixtures';
import {mixerFixtures} from './support/mixerDriver';
import {recordFixtures} from './support/recordDriver';

const test = base.extend({...mixerFixtures, ...recordFixtures});

const SILENT_PROJECT = {tracks: [{stemType: 'bass', muted: true}]};
// Chromium's fake microphone beeps at least once in this time.
const BEEP_INTERVAL_MS = 1200;
const AUDIBLE_PEAK = 0.05;

async function measurePeak(mixer) {
  const {left} = await mixer.measureOutput([], BEEP_INTERVAL_MS);
  return left.peak;
}

test('acceptance 5: a denied microphone shows the Settings link and creates no track', async ({
  app,
  mixer,
  record,
}) => {
  await mixer.launch();
  await app.tapButton('Record');

  await expect(app.getText(/needs it to record you.*Settings/)).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await expect(app.getButton('Start recording')).toHaveCount(0);
  expect(await record.readStoredTakes()).toEqual([]);
});

test.describe('with the microphone allowed', () => {
  test.beforeEach(({record}) => record.allowMicrophone());

  test('acceptance 6: a 5 s take appears at the playhead with its mic model', async ({
    app,
    mixer,
    record,
  }) => {
    await mixer.launch();
    await mixer.tapRuler(0.35);
    await mixer.expectValue('Playhead', /^0:03/);
    const playheadText = await mixer
      .getSlider('Playhead')
      .getAttribute('aria-valuetext');

    await app.tapButton('Record');
    await mixer.getRadio('Vintage Tube').click();
    await record.recordTake(5);

    await expect(app.getButton('Take 1')).toBeVisible();
    await expect.poll(record.readStoredTakes).toHaveLength(1);
    const [take] = await record.readStoredTakes();
    const {startMs, endMs} = getClipRange(take);
    expect(take.micModelId).toBe('vintage-tube');
    expect(formatPosition(startMs)).toBe(playheadText);
    expect(endMs - startMs).toBeGreaterThan(4900);
  });

  test('the mix plays during a take, at its original pitch', async ({
    app,
    mixer,
    record,
  }) => {
    await mixer.launch({
      durationMs: 20_000,
      pitchSemitones: 5,
      tracks: [{stemType: 'vocals', muted: true}, {stemType: 'guitar'}],
    });
    await app.tapButton('Record');
    await mixer.getSwitch('Monitoring').click();
    await app.tapButton('Start recording');

    await mixer.expectAudible(['guitar']);
  });

  test('the Mixer plays what the microphone heard', async ({
    app,
    mixer,
    record,
  }) => {
    const loop = {loopOn: true, loopStartMs: 0, loopEndMs: 2000};
    await mixer.launch({...SILENT_PROJECT, ...loop});
    await app.tapButton('Record');
    await record.recordTake(2);
    await app.tapButton('Play');

    await expect.poll(() => measurePeak(mixer)).toBeGreaterThan(AUDIBLE_PEAK);
  });

  test('monitoring sounds on headphones and falls silent on the speaker', async ({
    app,
    mixer,
  }) => {
    await mixer.launch(SILENT_PROJECT);
    await app.tapButton('Record');
    await mixer.getSwitch('Arm').click();
    await expect.poll(() => measurePeak(mixer)).toBeGreaterThan(AUDIBLE_PEAK);

    await app.callService('audioSession.simulateRouteChange', {
      output: 'speaker',
    });

    await expect.poll(() => measurePeak(mixer)).toBeLessThan(0.001);
  });

  test('a take is recovered after the app is killed', async ({
    app,
    mixer,
    record,
  }) => {
    await mixer.launch();
    await app.tapButton('Record');
    await record.startTake(1);
    await expect.poll(record.readCapturedMs).toBeGreaterThan(1000);

    await app.launch();

    await expect(app.getText('Recording recovered')).toBeVisible();
    await expect.poll(record.readStoredTakes).toMatchObject([{name: 'Take 1'}]);
  });

  test('a new recording that was cut off becomes a project', async ({
    app,
    mixer,
    record,
  }) => {
    await app.launch();
    await app.tapButton('Import');
    await app.tapButton('New recording');
    await record.startTake(1);
    await expect.poll(record.readCapturedMs).toBeGreaterThan(1000);

    await app.launch();
    await mixer.getRadio(/^Keep original/).click();
    await app.tapButton('Open in Mixer');

    await expect(app.getButton('Original')).toBeVisible();
  });

  test('after the free takes, recording goes through the Paywall', async ({
    app,
    mixer,
    record,
  }) => {
    await mixer.launch(SILENT_PROJECT);
    for (let count = 0; count < FREE_RECORDING_COUNT; count++) {
      await app.tapButton('Record');
      await record.recordTake(1);
    }

    await app.tapButton('Record');
    await app.tapButton(/^Subscribe/);
    await record.recordTake(1);

    await expect(app.getButton('Take 4')).toBeVisible();
  });
});
