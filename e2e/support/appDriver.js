import {STORAGE_KEY} from '../../src/stores/persistence';

/** @param {import('@playwright/test').Page} page */
export function createAppDriver(page, apiUrl) {
  /**
   * Loads the preview without starting the app, so that a test can prepare the
   * stand-ins. Loading it again is like killing the app: only storage remains.
   *
   * @param {import('../../dev/testing/seedState').Seed} [seed]
   */
  async function load(seed) {
    await page.goto(`/app.html?${new URLSearchParams({manual: '', apiUrl})}`);
    if (seed) {
      await page.evaluate(value => window.preview.seedState(value), seed);
    }
  }

  const start = () => page.evaluate(() => window.preview.startApp());

  const getButton = name => page.getByRole('button', {name, exact: true});

  return {
    load,
    start,
    getButton,
    async launch(seed) {
      await load(seed);
      await start();
    },
    /** @param {string | RegExp} name */
    tapButton: name => getButton(name).click(),
    /** Ignores screens further down the stack, which stay mounted. */
    getText: text => page.getByText(text).filter({visible: true}),
    async openMenuItem(name) {
      await getButton('Open menu').click();
      await getButton(name).click();
    },
    /** Calls a stand-in, as in `callService('fileSystem.exists', path)`. */
    callService: (methodPath, ...args) =>
      page.evaluate(
        ([[service, method], values]) =>
          window.preview.services[service][method](...values),
        [methodPath.split('.'), args],
      ),
    /** Reads a slice as last saved. Saving is asynchronous, so poll it. */
    readStoredSlice: sliceName =>
      page.evaluate(
        ([key, name]) =>
          JSON.parse(JSON.parse(localStorage.getItem(key))[name]),
        [STORAGE_KEY, sliceName],
      ),
  };
}
