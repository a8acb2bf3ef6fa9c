import {startSplitSimulation} from '../../../dev/splitSimulation';
import {getTrackFilePath, toAbsolutePath} from '../../audio/files';
import {splitCancelled, stemRestoreRequested} from '../slices/projects';
import {createTrack, trackChanged, tracksAdded} from '../slices/tracks';
import {selectProjectTracks} from '../slices/tracks/selectors';

let phone;
let projectId;
let takePath;

const getTracks = () => selectProjectTracks(phone.getState(), projectId);

/** A mixed project with a take, whose stem files a device backup left out. */
beforeEach(async () => {
  phone = await startSplitSimulation();
  const {fileSystem} = phone.services;
  projectId = await phone.startImport({splitMode: 'vocals'});
  await phone.waitForStatus('ready');
  for (const {id: trackId, filePath} of getTracks()) {
    await phone.dispatch(trackChanged({trackId, changes: {volumeDb: -6}}));
    await fileSystem.remove(toAbsolutePath(fileSystem, filePath));
  }
  const filePath = getTrackFilePath(projectId, 'take');
  takePath = toAbsolutePath(fileSystem, filePath);
  await fileSystem.writeText(takePath, 'take');
  await phone.dispatch(
    tracksAdded([
      createTrack({id: 'take', projectId, kind: 'recording', filePath}),
    ]),
  );
});
afterEach(() => phone.dispose());

test('splitting again restores the files of the same tracks', async () => {
  const {fileSystem} = phone.services;
  const expectedTracks = getTracks();

  await phone.dispatch(stemRestoreRequested({projectId}));
  await phone.waitForStatus('ready');

  expect(getTracks()).toEqual(expectedTracks);
  for (const {filePath} of expectedTracks) {
    expect(await fileSystem.exists(toAbsolutePath(fileSystem, filePath))).toBe(
      true,
    );
  }
});

test.each(['queued', 'failed'])(
  'giving up in status %s reopens the project with its take',
  async status => {
    phone.api.failNextJob();
    await phone.dispatch(stemRestoreRequested({projectId}));
    await phone.waitForStatus(status);

    await phone.dispatch(splitCancelled({projectId}));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.getProject().status).toBe('ready');
    expect(await phone.services.fileSystem.readText(takePath)).toBe('take');
  },
);
