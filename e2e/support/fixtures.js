import {test as base, expect} from '@playwright/test';
import {startFakeApi} from '../../dev/fakeApi';
import {createAppDriver} from './appDriver';

// Libraries log these in a browser only.
const BROWSER_ONLY_MESSAGES = [
  /BackHandler is not supported on web/,
  /collapsable/,
  /element\.ref was removed/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /TouchableWithoutFeedback is deprecated/,
  /Blocked aria-hidden on an element/,
  /Failed to load resource/,
];

export const test = base.extend({
  /** The HTTP fake; see dev/fakeApi for its controls. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  api: async ({}, provide) => {
    const api = await startFakeApi();
    await provide(api);
    await api.close();
  },

  /** Drives the preview, and fails a test in which the app logs a problem. */
  app: async ({page, api}, provide) => {
    const messages = [];
    const allowedPatterns = [...BROWSER_ONLY_MESSAGES];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await provide({
      ...createAppDriver(page, api.url),
      allowConsoleMessage: pattern => allowedPatterns.push(pattern),
    });

    expect(
      messages.filter(
        text => !allowedPatterns.some(pattern => pattern.test(text)),
      ),
    ).toEqual([]);
  },
});

export {expect};
