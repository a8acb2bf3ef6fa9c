import {failStateWrites} from '../../../../dev/testing/failStateWrites';
import {saveState} from '../../../../dev/testing/saveState';
import {seedState} from '../../../../dev/testing/seedState';
import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {
  openPcmReader,
  readWavHeader,
  toAbsolutePath,
} from '../../../audio/files';
import {createPlayer} from '../../../audio/playback/player';
import {createRecordingSession} from '../../../audio/recording/session';
import {CAPTURES_DIRECTORY} from '../../../audio/recording/takeFiles';
import {FREE_RECORDING_COUNT} from '../../../constants/account';
import {StopReason} from '../../../constants/recording';
import {selectFreeRecordingsLeft} from '../account/selectors';
import {projectDeleted} from '../projects';
import {deleteProject, importProject} from '../projects/thunks';
import {deleteAllData} from '../settings/thunks';
import {trackChanged} from '../tracks';
import {selectProjectTracks} from '../tracks/selectors';
import {selectPendingTakes} from './selectors';
import {recordTake, recoverTakes} from './thunks';

const phone = setUpTestPhone();

const SAMPLE_RATE = 44100;
const TAKE_FIELDS = {
  projectId: 'song',
  sampleRate: SAMPLE_RATE,
  startMs: 700,
  micModelId: 'vintage-tube',
  hasCountIn: false,
  timingOffsetMs: 0,
};
const NEW_RECORDING = {projectId: null, startMs: 0};

let store;
beforeEach(async () => {
  await seedState(phone.services, {
    projects: [{id: 'song', durationMs: 1000, tracks: [{stemType: 'bass'}]}],
  });
  store = await phone.launchStore();
});

/** Resolves, one second into a take, with a function that stops and saves it. */
async function startTake(fields) {
  const options = {services: phone.services, sampleRate: SAMPLE_RATE};
  const player = createPlayer({...options, isRecording: true});
  const session = createRecordingSession({...options, player});
  const result = store.dispatch(
    recordTake(session, {...TAKE_FIELDS, ...fields}),
  );
  while (session.getState().elapsedMs < 1000) {
    await phone.services.audioEngine.simulateElapsedTime(0.05);
  }
  return async function stopTake() {
    session.stop(StopReason.Requested);
    return (await result).savedTake;
  };
}

const recordOneSecond = async fields => (await startTake(fields))();

/** Abandons the store, as killing the app does, and recovers in a new one. */
async function relaunchAndRecover() {
  await store.dispatch(saveState());
  store = await phone.launchStore();
  return store.dispatch(recoverTakes());
}

const getTakes = () =>
  selectProjectTracks(store.getState(), 'song').filter(
    ({kind}) => kind === 'recording',
  );

const getUsedRecordingCount = () =>
  FREE_RECORDING_COUNT - selectFreeRecordingsLeft(store.getState());

async function listCaptures() {
  const {fileSystem} = phone.services;
  const path = toAbsolutePath(fileSystem, CAPTURES_DIRECTORY);
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

/** Makes the calls that name a capture file fail. Returns the undo function. */
function failOnCapture(service, methodName) {
  const method = service[methodName];
  const spy = jest
    .spyOn(service, methodName)
    .mockImplementation(argument =>
      JSON.stringify(argument).includes(CAPTURES_DIRECTORY)
        ? Promise.reject(new Error('EIO'))
        : method(argument),
    );
  return () => spy.mockRestore();
}

describe('a take over a project', () => {
  test('becomes the last track, with its mic model', async () => {
    await recordOneSecond();

    expect(selectProjectTracks(store.getState(), 'song')).toMatchObject([
      {name: 'Bass'},
      {name: 'Take 1', micModelId: 'vintage-tube', channelCount: 1},
    ]);
  });

  test('leaves no capture and nothing pending', async () => {
    await recordOneSecond();

    expect(await listCaptures()).toEqual([]);
    expect(selectPendingTakes(store.getState())).toEqual({});
  });

  test('does not reuse the name of a take that undo can restore', async () => {
    const {track} = await recordOneSecond();
    store.dispatch(
      trackChanged({trackId: track.id, changes: {isDeleted: true}}),
    );

    expect((await recordOneSecond()).track.name).toBe('Take 2');
  });

  test('is recovered at the playhead after a crash', async () => {
    await startTake();

    await relaunchAndRecover();

    const [take] = getTakes();
    const reader = await openPcmReader(
      phone.services.fileSystem,
      take.filePath,
    );
    expect(take.startOffsetMs + take.trimStartMs).toBe(TAKE_FIELDS.startMs);
    expect(reader.frameCount).toBeGreaterThan(SAMPLE_RATE);
  });

  test.each([
    ['before', 'audioCodec', 'decodeToWav'],
    ['after', 'fileSystem', 'remove'],
  ])(
    'is recovered once when saving fails %s its track is added',
    async (_, serviceName, methodName) => {
      const stopTake = await startTake();
      const restore = failOnCapture(phone.services[serviceName], methodName);
      await expect(stopTake()).rejects.toThrow('EIO');
      restore();

      await relaunchAndRecover();

      expect(getTakes()).toHaveLength(1);
      expect(await listCaptures()).toEqual([]);
    },
  );

  test('keeps its capture until its track is saved', async () => {
    const stopTake = await startTake();
    failStateWrites(phone.services);

    await expect(stopTake()).rejects.toThrow('ENOSPC');

    expect(await listCaptures()).toHaveLength(1);
  });

  test('leaves no track if its project is deleted while it is saved', async () => {
    const {audioCodec} = phone.services;
    const {decodeToWav} = audioCodec;
    jest.spyOn(audioCodec, 'decodeToWav').mockImplementation(options => {
      store.dispatch(projectDeleted({projectId: 'song'}));
      return decodeToWav(options);
    });

    await recordOneSecond();

    expect(getTakes()).toEqual([]);
  });

  test('is dropped if its project was deleted', async () => {
    await startTake();
    await store.dispatch(deleteProject('song'));

    expect((await relaunchAndRecover()).savedTakes).toEqual([]);
    expect(await listCaptures()).toEqual([]);
  });
});

describe('a new recording', () => {
  const importRecording = ({path}) =>
    store.dispatch(importProject({sourcePath: path, isOnlyCopy: true}));

  test('is staged without its count-in', async () => {
    const {file} = await recordOneSecond({...NEW_RECORDING, hasCountIn: true});

    const layout = await readWavHeader(phone.services.fileSystem, file.path);
    expect(layout.frameCount / SAMPLE_RATE).toBeCloseTo(1, 0);
  });

  test.each([
    ['while recording', startTake],
    ['before it was imported', recordOneSecond],
  ])('is offered again after a crash %s', async (_, record) => {
    await record(NEW_RECORDING);

    const {savedTakes} = await relaunchAndRecover();

    expect(savedTakes).toMatchObject([
      {file: {name: expect.stringMatching(/^Recording .+\.wav$/)}},
    ]);
  });

  test('survives the system clearing the cache', async () => {
    const {fileSystem} = phone.services;
    const {file} = await recordOneSecond(NEW_RECORDING);

    await fileSystem.remove(fileSystem.cacheDirectory);

    expect(await fileSystem.exists(file.path)).toBe(true);
  });

  test('is kept until the project made from it is saved', async () => {
    const {file} = await recordOneSecond(NEW_RECORDING);
    failStateWrites(phone.services);

    await importRecording(file);

    expect(await phone.services.fileSystem.exists(file.path)).toBe(true);
  });

  test('is not offered again once it is a project', async () => {
    const {file} = await recordOneSecond(NEW_RECORDING);
    await importRecording(file);

    expect((await relaunchAndRecover()).savedTakes).toEqual([]);
    expect(selectPendingTakes(store.getState())).toEqual({});
  });
});

test.each([
  ['take', {}],
  ['new recording', NEW_RECORDING],
])('a kept %s counts against the free quota', async (_, fields) => {
  await recordOneSecond(fields);

  expect(getUsedRecordingCount()).toBe(1);
});

test('deleting all data removes a pending take', async () => {
  await startTake();

  await store.dispatch(deleteAllData());

  expect(await listCaptures()).toEqual([]);
  expect(selectPendingTakes(store.getState())).toEqual({});
});
