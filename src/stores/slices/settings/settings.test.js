import {seedState} from '../../../../dev/testing/seedState';
import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {getExportsDirectory} from '../../../audio/export';
import {PROJECTS_DIRECTORY, toAbsolutePath} from '../../../audio/files';
import {createStagingPath} from '../../../audio/import/staging';
import {selectIsSubscribed} from '../account/selectors';
import {purchasePlan} from '../account/thunks';
import {selectProjects} from '../projects/selectors';
import {settingsChanged} from '.';
import {selectInstallId, selectSampleRate} from './selectors';
import {deleteAllData} from './thunks';

const phone = setUpTestPhone();

describe('diagnostics', () => {
  const diagnostics = {start: jest.fn(), stop: jest.fn()};

  beforeEach(() => {
    jest.clearAllMocks();
    Object.assign(phone.services.diagnostics, diagnostics);
  });

  test('do not start on a new install', async () => {
    await phone.launchStore();

    expect(diagnostics.start).not.toHaveBeenCalled();
  });

  test('start with the install ID when turned on', async () => {
    const store = await phone.launchStore();

    store.dispatch(settingsChanged({diagnosticsEnabled: true}));

    expect(diagnostics.start.mock.calls).toEqual([
      [selectInstallId(store.getState())],
    ]);
  });

  test('start at launch when they were left on', async () => {
    await seedState(phone.services, {settings: {diagnosticsEnabled: true}});
    diagnostics.start.mockClear();

    await phone.launchStore();

    expect(diagnostics.start).toHaveBeenCalledTimes(1);
  });

  test('stop when turned off', async () => {
    const store = await phone.launchStore();
    store.dispatch(settingsChanged({diagnosticsEnabled: true}));

    store.dispatch(settingsChanged({diagnosticsEnabled: false}));

    expect(diagnostics.stop).toHaveBeenCalledTimes(1);
  });
});

describe('deleteAllData', () => {
  let store;

  beforeEach(async () => {
    await seedState(phone.services, {
      projects: [{}, {}],
      settings: {sampleRate: 48000},
    });
    store = await phone.launchStore();
  });

  test('removes every project with its files', async () => {
    const {fileSystem} = phone.services;

    await store.dispatch(deleteAllData());

    expect(selectProjects(store.getState())).toEqual([]);
    expect(
      await fileSystem.listDirectory(
        toAbsolutePath(fileSystem, PROJECTS_DIRECTORY),
      ),
    ).toEqual([]);
  });

  test('leaves no project to open while files are being removed', async () => {
    const deletion = store.dispatch(deleteAllData());

    expect(selectProjects(store.getState())).toEqual([]);
    await deletion;
  });

  test('removes cached imports', async () => {
    const {fileSystem} = phone.services;
    const path = await createStagingPath(fileSystem, 'wav');
    await fileSystem.writeText(path, 'audio');

    await store.dispatch(deleteAllData());

    expect(await fileSystem.exists(path)).toBe(false);
  });

  test('removes cached exports', async () => {
    const {fileSystem} = phone.services;
    const exportsDirectory = getExportsDirectory(fileSystem);
    await fileSystem.makeDirectory(exportsDirectory);

    await store.dispatch(deleteAllData());

    expect(await fileSystem.exists(exportsDirectory)).toBe(false);
  });

  test('resets the settings', async () => {
    await store.dispatch(deleteAllData());

    expect(selectSampleRate(store.getState())).toBe(44100);
  });

  test('keeps the install ID', async () => {
    const installId = selectInstallId(store.getState());

    await store.dispatch(deleteAllData());

    expect(selectInstallId(store.getState())).toBe(installId);
  });

  test('keeps the subscription', async () => {
    await store.dispatch(purchasePlan('monthly'));

    await store.dispatch(deleteAllData());

    expect(selectIsSubscribed(store.getState())).toBe(true);
  });
});
