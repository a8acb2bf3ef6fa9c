import {CORRUPT_RECORDING, createRecording} from '../dev/testing/recordings';
import {test as base, expect} from './support/fixtures';
import {libraryFixtures} from './support/libraryDriver';

const test = base.extend(libraryFixtures);

test('"Keep original only" opens the Mixer without the network', async ({
  app,
  context,
  library,
}) => {
  await app.launch();
  await library.openImport(createRecording('Idea.flac'));
  await context.setOffline(true);

  await library.chooseOption('Keep original only');
  await app.tapButton('Open in Mixer');

  await library.expectMixerTracks(['Original']);
});

test('Speech is sent with a two-stem split', async ({api, app, library}) => {
  await app.launch();
  await library.openImport(createRecording('Interview.aif'));

  await library.chooseOption('Vocals + instrumental');
  await library.chooseOption(/^Speech/);
  await app.tapButton('Split into 2 stems');

  await library.expectMixerTracks(['Voice', 'Background']);
  expect(api.getRequests('createJob')).toMatchObject([
    {body: {mode: 'vocals', audioType: 'speech'}},
  ]);
});

for (const form of ['NFC', 'NFD']) {
  test(`a file name with accents and symbols in ${form} splits`, async ({
    api,
    app,
    library,
  }) => {
    const title = 'Llamó ű 曲 🎸 #1%';
    api.setProgressPerPoll(100);
    await app.launch();

    await library.startSplit(createRecording(`${title}.MP3`.normalize(form)));
    await expect(app.getButton('Play')).toBeVisible();
    await app.tapButton('Back');

    await expect(library.getCard(title, 'Ready')).toBeVisible();
  });
}

test('an unreadable file is refused and leaves nothing behind', async ({
  app,
  library,
}) => {
  await app.launch();
  await library.openImport(CORRUPT_RECORDING);
  await expect(app.getText("Can't read this file")).toBeVisible();
  await expect(app.getButton('Split into 5 stems')).toBeDisabled();

  await app.tapButton('Close');

  await expect.poll(library.listStagedFiles).toEqual([]);
  expect(await library.listProjectDirectories()).toEqual([]);
});

test('audio shared on a cold start opens Import', async ({app}) => {
  await app.load();
  await app.callService(
    'incomingFiles.simulateShare',
    createRecording('Voice memo.m4a'),
  );

  await app.start();

  await expect(app.getText('Shared from another app')).toBeVisible();
  await expect(app.getText('Voice memo')).toBeVisible();
});

test('audio shared while the Mixer is open becomes its own project', async ({
  app,
  library,
}) => {
  await app.launch({projects: [{title: 'Demo'}]});
  await library.getCard('Demo', 'Ready').click();

  await app.callService(
    'incomingFiles.simulateShare',
    createRecording('Riff.caf'),
  );
  await library.chooseOption('Keep original only');
  await app.tapButton('Open in Mixer');

  await library.expectMixerTracks(['Original']);
});
