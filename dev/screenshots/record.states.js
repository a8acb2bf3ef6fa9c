import {mixerFixtures} from '../../e2e/support/mixerDriver';
import {recordFixtures} from '../../e2e/support/recordDriver';
import {test as base} from './fixtures';

const test = base.extend({...mixerFixtures, ...recordFixtures});

const PROJECT = {durationMs: 30_000, bpm: 96};

/** Replaces the beeps of Chromium's fake microphone with the sample song. */
async function playSongIntoMicrophone({page, record}) {
  await record.allowMicrophone();
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const song = new Audio('/sample/song.m4a');
      const microphone = context.createMediaStreamDestination();
      // The song's level hardly varies, so slow oscillators shape it into phrases.
      const envelope = new GainNode(context, {gain: 0});
      for (const frequency of [0.45, 0.7]) {
        const oscillator = new OscillatorNode(context, {frequency});
        oscillator.connect(envelope.gain);
        oscillator.start();
      }
      song.volume = 0.8;
      context
        .createMediaElementSource(song)
        .connect(envelope)
        .connect(microphone);
      await song.play();
      return microphone.stream;
    };
  });
}

test('microphone permission', async ({app, mixer, capture, page}) => {
  await mixer.launch();
  await app.tapButton('Record');
  await app.getButton('Open Settings').waitFor();
  await capture('record-denied');

  await app.tapButton('Close');
  await page.evaluate(() => {
    const {microphonePermission} = window.preview.services;
    microphonePermission.request = () => new Promise(() => {});
  });
  await app.tapButton('Record');
  await capture('record-permission-request');
});

test.describe('with the microphone allowed', () => {
  test.beforeEach(playSongIntoMicrophone);

  test('a take', async ({app, mixer, record, capture}) => {
    await mixer.launch(PROJECT);
    await mixer.tapRuler(0.4);
    await app.tapButton('Record');
    await capture('record-idle');

    await mixer.getRadio('Vintage Tube').click();
    await mixer.getSwitch('Arm').click();
    await capture('record-armed');

    await record.startTake(3);
    await capture('record-recording');

    await app.callService('audioSession.simulateInterruption');
    await app.getText('Recording was interrupted').waitFor();
    await capture('record-interrupted');

    await app.tapButton('Close');
    await capture('record-take-in-mixer');
  });

  test('notices', async ({app, mixer, record, capture}) => {
    await mixer.launch(PROJECT);
    await app.tapButton('Record');
    await app.tapButton('Start recording');
    await app.tapButton('Stop recording');
    await capture('record-too-short');

    await app.callService('fileSystem.simulateFreeBytes', 120_000_000);
    await app.tapButton('Start recording');
    await capture('record-low-storage');

    await mixer.getSwitch('Arm').click();
    await app.callService('audioSession.simulateRouteChange', {
      output: 'speaker',
    });
    await capture('record-speaker-warning');
  });

  test('practice settings and count-in', async ({
    app,
    mixer,
    record,
    capture,
  }) => {
    await mixer.launch({bpm: 40, speed: 0.75});
    await app.tapButton('Record');
    await capture('record-practice-notice');

    await app.tapButton('Start recording');
    await app.getText('Counting in').waitFor();
    await capture('record-count-in');
  });

  test('a new recording', async ({app, record, capture}) => {
    await app.launch();
    await app.tapButton('Import');
    await app.tapButton('New recording');
    await record.startTake(2);
    await capture('record-new-recording');

    await app.tapButton('Stop recording');
    await app.getButton('Files').waitFor();
    await capture('record-new-recording-in-import');
  });
});
