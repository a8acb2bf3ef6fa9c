import path from 'node:path';
import {test as base, expect} from '../../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Long enough for a sheet, a dialog or the drawer to finish opening.
const TRANSITION_MS = 700;

/**
 * Runs in the page. A browser has no equivalent of the system's text size, and
 * `fontScale` stays 1, so the Mixer does not widen its track names as on a phone.
 */
function emulateTextScale(textScale) {
  // react-native-web gives every Text this attribute.
  const selector = '[dir=auto]:not([aria-hidden], [data-scaled])';
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(selector)) {
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }).observe(document, {childList: true, subtree: true});
}

export const test = base.extend({
  safeAreaInsets: [{}, {option: true}],
  textScale: [1, {option: true}],

  /** Saves the screen as screenshots/<project>/<name>.png. */
  capture: async ({page, safeAreaInsets, textScale}, provide, {project}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    if (textScale !== 1) {
      await page.addInitScript(emulateTextScale, textScale);
    }
    await provide(async name => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});

export {expect};
