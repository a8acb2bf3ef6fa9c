import {seedState} from '../../../../dev/testing/seedState';
import {saveState} from '../../../../dev/testing/saveState';
import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {getTrackFilePath, toAbsolutePath} from '../../../audio/files';
import {selectProjectById} from '../projects/selectors';
import {createTrack, tracksAdded} from '../tracks';
import {selectProjectTracks, selectTrack} from '../tracks/selectors';
import {MAX_UNDO_STEPS} from '.';
import {selectRedoStep, selectUndoStep} from './selectors';
import {
  closeMixHistory,
  editMix,
  purgeDeletedTakes,
  redoMixEdit,
  undoMixEdit,
} from './thunks';

const PROJECT_ID = 'project';
const phone = setUpTestPhone();
let store;

beforeEach(async () => {
  const tracks = [
    {id: 'bass', stemType: 'bass'},
    {id: 'take', kind: 'recording'},
  ];
  await seedState(phone.services, {
    projects: [{id: PROJECT_ID, durationMs: 1000, tracks}],
  });
  store = await phone.launchStore();
});

const editTrack = (trackId, changes) =>
  store.dispatch(
    editMix(PROJECT_ID, {label: 'Edit', tracks: {[trackId]: changes}}),
  );
const undoEdit = () => store.dispatch(undoMixEdit(PROJECT_ID));
const getBass = () => selectTrack(store.getState(), 'bass');
const listTrackIds = () =>
  selectProjectTracks(store.getState(), PROJECT_ID).map(({id}) => id);

function hasTakeFile() {
  const {fileSystem} = phone.services;
  return fileSystem.exists(
    toAbsolutePath(fileSystem, getTrackFilePath(PROJECT_ID, 'take')),
  );
}

test('undo and redo move one edit at a time', () => {
  editTrack('bass', {pan: 10});
  editTrack('bass', {pan: 20});
  undoEdit();
  expect(getBass().pan).toBe(10);
  store.dispatch(redoMixEdit(PROJECT_ID));
  expect(getBass().pan).toBe(20);
});

test('an edit of settings and tracks is one step', () => {
  store.dispatch(
    editMix(PROJECT_ID, {
      label: 'Edit',
      settings: {speed: 0.5},
      tracks: {bass: {solo: true}},
    }),
  );
  undoEdit();
  expect(selectProjectById(store.getState(), PROJECT_ID).speed).toBe(1);
  expect(getBass().solo).toBe(false);
});

test('an edit that changes nothing records no step', () => {
  editTrack('bass', {pan: 0});
  expect(selectUndoStep(store.getState(), PROJECT_ID)).toBeUndefined();
});

test('a new edit discards the redo steps', () => {
  editTrack('bass', {pan: 10});
  undoEdit();
  editTrack('bass', {muted: true});
  expect(selectRedoStep(store.getState(), PROJECT_ID)).toBeUndefined();
});

test('the oldest step is dropped at the limit', () => {
  const names = Array.from(
    {length: MAX_UNDO_STEPS + 1},
    (_, index) => `Name ${index}`,
  );
  names.forEach(name => editTrack('bass', {name}));
  names.forEach(undoEdit);
  expect(getBass().name).toBe('Name 0');
});

test('undo keeps a take that was recorded after the edit', () => {
  editTrack('bass', {pan: 10});
  store.dispatch(
    tracksAdded([
      createTrack({
        id: 'later',
        projectId: PROJECT_ID,
        kind: 'recording',
        order: 2,
      }),
    ]),
  );
  undoEdit();
  expect(listTrackIds()).toEqual(['bass', 'take', 'later']);
});

describe('a deleted take', () => {
  beforeEach(() => editTrack('take', {isDeleted: true}));

  test('is hidden until undo restores it', () => {
    expect(listTrackIds()).toEqual(['bass']);
    undoEdit();
    expect(listTrackIds()).toEqual(['bass', 'take']);
  });

  test('keeps its file while the history is open', async () => {
    await store.dispatch(purgeDeletedTakes());
    expect(await hasTakeFile()).toBe(true);
  });

  test('loses its file and record when the history closes', async () => {
    await store.dispatch(closeMixHistory(PROJECT_ID));
    expect(await hasTakeFile()).toBe(false);
    expect(selectTrack(store.getState(), 'take')).toBeUndefined();
  });

  test('keeps its file if it is restored before the history closes', async () => {
    undoEdit();
    await store.dispatch(closeMixHistory(PROJECT_ID));
    expect(await hasTakeFile()).toBe(true);
  });

  test('can be purged after a restart', async () => {
    await store.dispatch(saveState());
    store = await phone.launchStore();
    await store.dispatch(purgeDeletedTakes());
    expect(await hasTakeFile()).toBe(false);
  });
});
