import {failStateWrites} from '../../dev/testing/failStateWrites';
import {saveState} from '../../dev/testing/saveState';
import {seedState} from '../../dev/testing/seedState';
import {setUpTestPhone} from '../../dev/testing/testPhone';
import {getProjectDirectory, toAbsolutePath} from '../audio/files';
import stateVersion1 from './fixtures/stateVersion1.json';
import {STORAGE_KEY} from './persistence';
import {discardUnreadableState} from './recovery';
import {
  selectLoadFailed,
  selectSaveFailureCount,
} from './slices/device/selectors';
import {selectProjects} from './slices/projects/selectors';
import {settingsChanged} from './slices/settings';
import {selectInstallId, selectSampleRate} from './slices/settings/selectors';

const phone = setUpTestPhone();

test('projects load on the next launch', async () => {
  await seedState(phone.services, {projects: [{title: 'Demo'}]});

  const store = await phone.launchStore();

  expect(selectProjects(store.getState())).toMatchObject([{title: 'Demo'}]);
});

test('a state of version 1 loads whole', async () => {
  // redux-persist stores each slice as its own JSON string.
  const slices = Object.entries(stateVersion1).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await phone.services.storage.setItem(
    'persist:takeapart',
    JSON.stringify(Object.fromEntries(slices)),
  );

  const store = await phone.launchStore();

  const {projects, recording, settings, tracks} = stateVersion1;
  expect(store.getState()).toMatchObject({
    projects,
    recording,
    settings,
    tracks,
  });
});

test('the install ID of the first launch is kept', async () => {
  const firstStore = await phone.launchStore();
  await firstStore.dispatch(saveState());

  const secondStore = await phone.launchStore();

  expect(selectInstallId(secondStore.getState())).toBe(
    selectInstallId(firstStore.getState()),
  );
});

describe('a failed save', () => {
  let store;
  let restoreWrites;

  beforeEach(async () => {
    store = await phone.launchStore();
    restoreWrites = failStateWrites(phone.services);
    store.dispatch(settingsChanged({sampleRate: 48000}));
    await store.dispatch(saveState()).catch(() => {});
  });

  test('is counted', () => {
    expect(selectSaveFailureCount(store.getState())).toBeGreaterThan(0);
  });

  test('makes flushState reject', async () => {
    await expect(store.dispatch(saveState())).rejects.toThrow('ENOSPC');
  });

  test('is repeated by the next flushState', async () => {
    restoreWrites();

    await store.dispatch(saveState());

    const nextStore = await phone.launchStore();
    expect(selectSampleRate(nextStore.getState())).toBe(48000);
  });
});

describe.each([
  ['cannot be parsed', '{"projects":"{\\"ids\\":['],
  ['is absent although project files exist', null],
])('when the stored state %s', (_, storedState) => {
  const hasProjectFiles = ({fileSystem}) =>
    fileSystem.exists(toAbsolutePath(fileSystem, getProjectDirectory('demo')));
  let store;

  beforeEach(async () => {
    await seedState(phone.services, {projects: [{id: 'demo'}]});
    await phone.services.storage.setItem(STORAGE_KEY, storedState);
    store = await phone.launchStore();
  });

  test('the failure is reported', () => {
    expect(selectLoadFailed(store.getState())).toBe(true);
  });

  test('it is not overwritten', async () => {
    store.dispatch(settingsChanged({sampleRate: 48000}));
    await store.dispatch(saveState());

    expect(await phone.services.storage.getItem(STORAGE_KEY)).toBe(storedState);
  });

  test('project files are kept', async () => {
    expect(await hasProjectFiles(phone.services)).toBe(true);
  });

  test('discarding it lets the next launch load', async () => {
    await store.dispatch(discardUnreadableState());

    const nextStore = await phone.launchStore();

    expect(selectLoadFailed(nextStore.getState())).toBe(false);
  });
});
