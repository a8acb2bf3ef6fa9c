import {createThreeMinuteSong} from '../dev/testing/recordings';
import {test as base, expect} from './support/fixtures';
import {FULL_STEM_NAMES, libraryFixtures} from './support/libraryDriver';

// Includes optimizing the model on its first use.
const SEPARATION_TIMEOUT_MS = 600_000;
const AUDIBLE_RMS = 0.005;

const test = base.extend(libraryFixtures).extend({
  /** Replaces the HTTP fake with the real API, worker, model and database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  api: async ({}, provide) => {
    const {createEnvironment} =
      await import('../server/test/support/environment.js');
    const {startApiProcess, startWorkerProcess} =
      await import('../server/test/support/processes.js');
    const environment = await createEnvironment();
    const api = await startApiProcess(environment.variables, 'dev/api.js');
    const worker = await startWorkerProcess(environment.variables);
    await provide({url: api.baseUrl});
    await Promise.all([api.stop(), worker.stop()]);
    await environment.remove();
  },
});

test.describe.configure({timeout: SEPARATION_TIMEOUT_MS});

test('acceptance 2: the real server splits a 3-minute m4a into 5 stems that play', async ({
  app,
  library,
}) => {
  async function measureRms() {
    const options = {durationMs: 500, frequenciesHz: []};
    const {left} = await app.callService('audioEngine.measureOutput', options);
    return left.rms;
  }
  await app.launch();

  await library.startSplit(createThreeMinuteSong('Demo.m4a'));
  await app.getText('Splitting your song').waitFor();
  await app.getButton('Play').click({timeout: SEPARATION_TIMEOUT_MS});

  await library.expectMixerTracks(FULL_STEM_NAMES);
  await expect.poll(measureRms).toBeGreaterThan(AUDIBLE_RMS);
});
