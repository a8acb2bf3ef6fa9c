import {expect} from '@playwright/test';

export const FULL_STEM_NAMES = ['Vocals', 'Drums', 'Bass', 'Guitar', 'Other'];

/**
 * @param {import('@playwright/test').Page} page
 * @param {ReturnType<import('./appDriver').createAppDriver>} app
 */
function createLibraryDriver(page, app) {
  /** @param {{name: string, base64: string}} recording */
  async function pickFile({name, base64}) {
    const chooser = page.waitForEvent('filechooser');
    await app.tapButton('Files');
    const buffer = Buffer.from(base64, 'base64');
    await (
      await chooser
    ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
  }

  async function openImport(recording) {
    await app.tapButton('Import');
    await pickFile(recording);
  }

  /** Lists a directory below one of the file system's roots; absent is empty. */
  const listDirectory = (rootName, relativePath) =>
    page.evaluate(
      async ([root, directory]) => {
        const {fileSystem} = window.preview.services;
        const path = `${fileSystem[root]}/${directory}`;
        return (await fileSystem.exists(path))
          ? fileSystem.listDirectory(path)
          : [];
      },
      [rootName, relativePath],
    );

  return {
    pickFile,
    openImport,
    async startSplit(recording) {
      await openImport(recording);
      await app.tapButton('Split into 5 stems');
    },
    chooseOption: name => page.getByRole('radio', {name}).click(),
    /** A Library card, whose label starts with its title and badge. */
    getCard: (title, badge) =>
      page.getByRole('button', {name: `${title}, ${badge},`}),
    async chooseAction(title, action) {
      await app.tapButton(`Options for ${title}`);
      await app.tapButton(action);
      await expect(app.getButton('Open')).toHaveCount(0);
    },
    async expectMixerTracks(names) {
      const muteSwitches = page.getByRole('switch', {name: /^Mute /});
      const readLabels = () =>
        muteSwitches.evaluateAll(elements =>
          elements.map(element => element.ariaLabel),
        );
      // Decoding minutes of audio in the browser is slow on a loaded machine.
      await expect
        .poll(readLabels, {timeout: 100_000})
        .toEqual(names.map(name => `Mute ${name}`));
    },
    listProjectDirectories: () =>
      listDirectory('documentsDirectory', 'projects'),
    listStagedFiles: () => listDirectory('cacheDirectory', 'imports'),
  };
}

export const libraryFixtures = {
  library: ({page, app}, provide) => provide(createLibraryDriver(page, app)),
};
