import {expect} from '@playwright/test';
import {BYTES_PER_SAMPLE} from '../../src/audio/files';
import {framesToMs} from '../../src/audio/graph/units';
import {getCapturePath} from '../../src/audio/recording/takeFiles';

/**
 * @param {import('@playwright/test').Page} page
 * @param {ReturnType<import('./appDriver').createAppDriver>} app
 */
function createRecordDriver(page, app) {
  async function readElapsedSeconds() {
    const text = await page.getByRole('timer').textContent();
    const [, minutes = 0, seconds = 0] = /^(\d+):(.+)$/.exec(text) ?? [];
    return minutes * 60 + Number(seconds);
  }

  /** Starts a take, and resolves once it has run for `seconds`. */
  async function startTake(seconds) {
    await app.tapButton('Start recording');
    await expect
      .poll(readElapsedSeconds, {intervals: [100]})
      .toBeGreaterThanOrEqual(seconds);
  }

  return {
    startTake,
    allowMicrophone: () => page.context().grantPermissions(['microphone']),

    async recordTake(seconds) {
      await startTake(seconds);
      await app.tapButton('Stop recording');
    },

    /** How much of the running take, after its pre-roll, a crash would leave. */
    async readCapturedMs() {
      const {pendingTakes} = await app.readStoredSlice('recording');
      const [take] = Object.values(pendingTakes);
      const path = `/documents/${getCapturePath(take)}`;
      const byteCount = await app.callService('fileSystem.getSize', path);
      const frameCount = byteCount / BYTES_PER_SAMPLE;
      return framesToMs(frameCount, take.sampleRate) - take.preRollMs;
    },

    async readStoredTakes() {
      const {entities} = await app.readStoredSlice('tracks');
      return Object.values(entities).filter(({kind}) => kind === 'recording');
    },
  };
}

export const recordFixtures = {
  record: ({page, app}, provide) => provide(createRecordDriver(page, app)),
};
