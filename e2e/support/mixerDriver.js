import {expect} from '@playwright/test';
import {
  STEM_AMPLITUDE,
  STEM_FREQUENCIES_HZ,
  TRACK_FREQUENCY_HZ,
} from '../../dev/testing/tones';

const TONES = {...STEM_FREQUENCIES_HZ, take: TRACK_FREQUENCY_HZ};
const MEASUREMENT_MS = 300;
/** About 30 dB below a centered stem. */
const AUDIBLE_AMPLITUDE = STEM_AMPLITUDE / 45;
/** A drag is measured from where it activates, which is the first move past 4 pixels. */
const ACTIVATION_DISTANCE = 6;

/**
 * @param {import('@playwright/test').Page} page
 * @param {ReturnType<import('./appDriver').createAppDriver>} app
 */
function createMixerDriver(page, app) {
  const getControl = role => name => page.getByRole(role, {name, exact: true});
  const getSlider = getControl('slider');
  const ruler = page.getByTestId('ruler');

  const measureOutput = (frequenciesHz, durationMs = MEASUREMENT_MS) =>
    app.callService('audioEngine.measureOutput', {durationMs, frequenciesHz});

  async function listAudibleTones() {
    const {left, right} = await measureOutput(Object.values(TONES));
    return Object.keys(TONES).filter(
      (_, index) =>
        Math.max(left.amplitudes[index], right.amplitudes[index]) >
        AUDIBLE_AMPLITUDE,
    );
  }

  async function openProject() {
    await app.getText('Paper Lanterns').click();
    await expect(app.getButton('Play')).toBeVisible();
  }

  /** Drags without releasing. */
  async function startDrag(locator, distance) {
    await locator.hover();
    const box = await locator.boundingBox();
    const x = box.x + box.width / 2 + Math.sign(distance) * ACTIVATION_DISTANCE;
    const y = box.y + box.height / 2;
    await page.mouse.down();
    await page.mouse.move(x, y);
    await page.mouse.move(x + distance - 1, y, {steps: 4});
    // In a browser, Gesture Handler drops the one move that leaves the view.
    await page.mouse.move(x + distance, y);
  }

  return {
    ruler,
    startDrag,
    getSlider,
    getSwitch: getControl('switch'),
    getRadio: getControl('radio'),
    measureOutput,
    openProject,

    /** Seeds one project, as described in dev/testing/seedState, and opens it. */
    async launch(project = {}) {
      await app.launch({projects: [project]});
      await openProject();
    },

    async closeSheet() {
      await app.tapButton('Close');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    /** Taps the ruler at `ratio` of its width. */
    async tapRuler(ratio) {
      const {width} = await ruler.boundingBox();
      await ruler.click({position: {x: width * ratio, y: 10}});
    },

    async dragHorizontally(locator, distance) {
      await startDrag(locator, distance);
      await page.mouse.up();
    },

    expectValue: (name, text) =>
      expect(getSlider(name)).toHaveAttribute('aria-valuetext', text),

    /** Waits until the output holds exactly the tones of `names`: stem types or "take". */
    expectAudible: names => expect.poll(listAudibleTones).toEqual(names),
  };
}

export const mixerFixtures = {
  mixer: ({page, app}, provide) => provide(createMixerDriver(page, app)),
};
