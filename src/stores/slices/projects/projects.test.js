import {createToneFile} from '../../../../dev/testing/audioFiles';
import {failStateWrites} from '../../../../dev/testing/failStateWrites';
import {seedState} from '../../../../dev/testing/seedState';
import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {getExportsDirectory} from '../../../audio/export';
import {
  openPcmReader,
  readBeatTimes,
  toAbsolutePath,
} from '../../../audio/files';
import {trackChanged} from '../tracks';
import {selectProjectTracks} from '../tracks/selectors';
import {projectMixChanged, projectRenamed} from '.';
import {selectProjects} from './selectors';
import {deleteProject, duplicateProject, importProject} from './thunks';

const phone = setUpTestPhone();
let store;
let fileSystem;

beforeEach(async () => {
  fileSystem = phone.services.fileSystem;
  await seedState(phone.services, {
    settings: {sampleRate: 48000},
    projects: [
      {
        id: 'older',
        splitMode: 'vocals',
        durationMs: 1000,
        beatTimesMs: [0, 500],
        updatedAt: '2026-01-01T00:00:00.000Z',
      },
      {id: 'newer', tracks: [], updatedAt: '2026-02-01T00:00:00.000Z'},
    ],
  });
  store = await phone.launchStore();
});

const listProjectIds = () =>
  selectProjects(store.getState()).map(project => project.id);
const getTracks = projectId => selectProjectTracks(store.getState(), projectId);
const listDirectories = () =>
  fileSystem.listDirectory(toAbsolutePath(fileSystem, 'projects'));

test.each([
  ['a rename', () => projectRenamed({projectId: 'older', title: 'Demo'})],
  [
    'a mix change',
    () => projectMixChanged({projectId: 'older', changes: {bpm: 90}}),
  ],
  [
    'a track change',
    () => trackChanged({trackId: getTracks('older')[0].id, changes: {pan: 5}}),
  ],
])('%s moves its project to the top', (_, createAction) => {
  expect(listProjectIds()).toEqual(['newer', 'older']);

  store.dispatch(createAction());

  expect(listProjectIds()).toEqual(['older', 'newer']);
});

describe('importProject without a split', () => {
  const importOriginal = sourcePath =>
    store.dispatch(importProject({sourcePath, splitMode: 'none'}));

  test('creates one track at the sample rate in Settings', async () => {
    const project = await importOriginal(
      createToneFile(fileSystem, 'tone.flac'),
    );

    expect(getTracks(project.id)).toMatchObject([
      {kind: 'original', frameCount: 48000},
    ]);
  });

  test('keeps the source file and nothing else when the disk is full', async () => {
    const sourcePath = createToneFile(fileSystem, 'tone.flac');
    fileSystem.simulateFreeBytes(100);

    await expect(importOriginal(sourcePath)).rejects.toThrow('ENOSPC');

    expect(await fileSystem.exists(sourcePath)).toBe(true);
    expect(await listDirectories()).toEqual(listProjectIds());
  });
});

describe('duplicateProject', () => {
  test('keeps its audio and beats when the original is deleted', async () => {
    const copy = await store.dispatch(duplicateProject('older'));

    await store.dispatch(deleteProject('older'));

    const readers = await Promise.all(
      getTracks(copy.id).map(track =>
        openPcmReader(fileSystem, track.filePath),
      ),
    );
    expect(readers.map(reader => reader.frameCount)).toEqual([44100, 44100]);
    expect(await readBeatTimes(fileSystem, copy.id)).toEqual([0, 500]);
  });

  test('copies nothing when the copy would not fit', async () => {
    fileSystem.simulateFreeBytes(20_100_000);

    await expect(
      store.dispatch(duplicateProject('older')),
    ).rejects.toMatchObject({
      name: 'InsufficientSpaceError',
    });
  });

  test('is abandoned when the original is deleted meanwhile', async () => {
    jest.spyOn(fileSystem, 'getFreeBytes').mockImplementation(async () => {
      await store.dispatch(deleteProject('older'));
      return Infinity;
    });

    await expect(store.dispatch(duplicateProject('older'))).rejects.toThrow(
      'was deleted',
    );

    expect(listProjectIds()).toEqual(['newer']);
  });

  test('leaves nothing behind when the disk is full', async () => {
    jest.spyOn(fileSystem, 'copy').mockRejectedValue(new Error('ENOSPC'));

    await expect(store.dispatch(duplicateProject('older'))).rejects.toThrow(
      'ENOSPC',
    );

    expect(await listDirectories()).toEqual(['newer', 'older']);
    expect(listProjectIds()).toEqual(['newer', 'older']);
  });
});

describe('deleteProject', () => {
  test('removes the cached export', async () => {
    await fileSystem.makeDirectory(getExportsDirectory(fileSystem));

    await store.dispatch(deleteProject('older'));

    expect(await fileSystem.exists(getExportsDirectory(fileSystem))).toBe(
      false,
    );
  });

  test('is saved on a full disk once the files have made room', async () => {
    const restoreWrites = failStateWrites(phone.services);
    jest.spyOn(fileSystem, 'remove').mockImplementationOnce(restoreWrites);

    await store.dispatch(deleteProject('older'));

    store = await phone.launchStore();
    expect(listProjectIds()).toEqual(['newer']);
  });
});
