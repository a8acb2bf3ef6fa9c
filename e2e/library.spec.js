import {createRecording} from '../dev/testing/recordings';
import {test as base, expect} from './support/fixtures';
import {libraryFixtures} from './support/libraryDriver';
import {mixerFixtures} from './support/mixerDriver';

const test = base.extend({...libraryFixtures, ...mixerFixtures});

test('acceptance 1: an empty install shows the empty state and Import', async ({
  app,
}) => {
  await app.launch();

  await expect(app.getText('No projects yet')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
});

test('acceptance 12: a deleted project leaves the Library, the phone and the server', async ({
  api,
  app,
  library,
}) => {
  await app.launch();
  await library.startSplit(createRecording('Demo.wav'));
  await expect(app.getButton('Play')).toBeVisible();
  await app.tapButton('Back');
  expect(await library.listProjectDirectories()).toHaveLength(1);

  await library.chooseAction('Demo', 'Delete');
  await app.tapButton('Delete');

  await expect(app.getText('No projects yet')).toBeVisible();
  await expect.poll(library.listProjectDirectories).toEqual([]);
  await expect.poll(api.getJobs).toEqual([]);
});

test('a renamed project keeps its name after a relaunch', async ({
  app,
  library,
  page,
}) => {
  await app.launch({projects: [{id: 'demo', title: 'Demo'}]});

  await library.chooseAction('Demo', 'Rename');
  await page.getByRole('textbox', {name: 'Name'}).fill('Final mix');
  await app.tapButton('Save');
  await expect
    .poll(() => app.readStoredSlice('projects'))
    .toHaveProperty('entities.demo.title', 'Final mix');
  await app.launch();

  await expect(library.getCard('Final mix', 'Ready')).toBeVisible();
});

test('a duplicate still plays after its original is deleted', async ({
  app,
  library,
  mixer,
}) => {
  const loop = {loopOn: true, loopStartMs: 0, loopEndMs: 10_000};
  await app.launch({projects: [{title: 'Demo', splitMode: 'vocals', ...loop}]});

  await library.chooseAction('Demo', 'Duplicate');
  await library.chooseAction('Demo', 'Delete');
  await app.tapButton('Delete');
  await expect.poll(library.listProjectDirectories).toHaveLength(1);
  await library.getCard('Demo copy', 'Ready').click();
  await app.tapButton('Play');

  await mixer.expectAudible(['vocals', 'instrumental']);
});

test('search finds the oldest of 200 projects', async ({
  app,
  library,
  page,
}) => {
  const projects = Array.from({length: 200}, (_, index) => ({
    title: `Sketch ${index + 100}`,
    tracks: [],
  }));
  await app.launch({projects});

  await page.getByRole('searchbox').fill('100');

  await expect(library.getCard('Sketch 100', 'Ready')).toBeVisible();
  await expect(app.getButton(/^Options for/)).toHaveCount(1);
});
