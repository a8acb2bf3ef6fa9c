import path from 'node:path';
import {test as base, expect} from '../../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Long enough for a sheet, a dialog or the drawer to finish opening.
const TRANSITION_MS = 700;

export const test = base.extend({
  safeAreaInsets: [{}, {option: true}],

  /** Saves the screen as screenshots/<phone size>/<name>.png. */
  capture: async ({page, safeAreaInsets}, provide, {project}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await provide(async name => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});

export {expect};
