import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';
import {getTrackFilePath, toAbsolutePath} from '../../audio/files';

const phone = setUpTestPhone();

const STEMS = [{stemType: 'vocals'}, {stemType: 'bass'}];
const TAKE = {id: 'take', kind: 'recording', name: 'Take 1', durationMs: 1000};
const ANALYSIS = {bpm: 96, key: {tonic: 9, scale: 'minor'}};

const listLabels = pattern =>
  screen.queryAllByLabelText(pattern).map(({props}) => props['aria-label']);

async function openMixer(project) {
  await renderApp(phone.services, {
    projects: [{id: 'song', durationMs: 4000, tracks: STEMS, ...project}],
  });
  fireEvent.press(await screen.findByText('Paper Lanterns'));
  await screen.findByRole('button', {name: 'Play'});
  await waitFor(() => expect(listLabels(/^Loading /)).toEqual([]));
}

const getSlider = name => screen.getByRole('adjustable', {name});
const pressSwitch = name => fireEvent.press(screen.getByRole('switch', {name}));

function adjustSlider(name, actionName) {
  fireEvent(getSlider(name), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

async function startPlayback() {
  await pressButton('Play');
  await waitFor(() =>
    expect(phone.services.audioSession.getNowPlaying()).toMatchObject({
      isPlaying: true,
    }),
  );
}

test('shows the pan of the selected track only', async () => {
  await openMixer({tracks: [...STEMS, TAKE]});
  await pressButton('Bass');
  expect(listLabels(/ pan$/)).toEqual(['Bass pan']);
});

test('offers no presets for a song that was not split', async () => {
  await openMixer({tracks: [{kind: 'original'}]});
  expect(screen.queryByRole('switch', {name: 'Karaoke'})).toBeNull();
});

test('a preset turns off when a track contradicts it', async () => {
  await openMixer();
  pressSwitch('Karaoke');
  pressSwitch('Solo Bass');
  expect(screen.getByRole('switch', {name: 'Karaoke'})).not.toBeChecked();
});

test('shows the tempo and key as they sound', async () => {
  await openMixer({analysis: ANALYSIS, speed: 0.75, pitchSemitones: 2});
  expect(screen.getByText('72 BPM')).toBeVisible();
  expect(screen.getByText('B minor')).toBeVisible();
});

test('shows no tempo when none was detected or set', async () => {
  await openMixer();
  expect(screen.queryByText(/BPM/)).toBeNull();
});

test('a screen reader moves the playhead and the loop', async () => {
  await openMixer();
  adjustSlider('Playhead', 'increment');
  await screen.findByText('0:00.1');
  pressSwitch('Loop');
  adjustSlider('Loop end', 'increment');
  expect(screen.getByText('Loop 0:00.1 – 0:01.2')).toBeVisible();
});

async function chooseTrackAction(trackName, actionName) {
  await pressButton(`${trackName} options`);
  await pressButton(actionName);
  // Jest runs no layout, so the sheet's closing animation never ends by itself.
  fireEvent(screen.getByLabelText('Close panel'), 'close');
}

test('renames a track', async () => {
  await openMixer();
  await chooseTrackAction('Bass', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Fretless ');
  await pressButton('Save');
  expect(
    await screen.findByRole('switch', {name: 'Mute Fretless'}),
  ).toBeVisible();
});

test('a stem cannot be deleted', async () => {
  await openMixer();
  await pressButton('Bass options');
  await screen.findByRole('button', {name: 'Rename'});
  expect(screen.queryByRole('button', {name: 'Delete take'})).toBeNull();
});

test('the file of a deleted take is removed when the Mixer closes', async () => {
  const {fileSystem} = phone.services;
  const path = toAbsolutePath(fileSystem, getTrackFilePath('song', TAKE.id));
  await openMixer({tracks: [STEMS[0], TAKE]});
  await chooseTrackAction('Take 1', 'Delete take');
  expect(await fileSystem.exists(path)).toBe(true);

  await pressButton('Back');
  await waitFor(async () => expect(await fileSystem.exists(path)).toBe(false));
});

test('playback moves the time readout without rendering the lanes', async () => {
  await openMixer();
  await startPlayback();
  const propsBefore = getSlider('Bass volume').props;

  await act(() => phone.services.audioEngine.simulateElapsedTime(1.5));

  await screen.findByText(/^0:01\./);
  expect(getSlider('Bass volume').props).toBe(propsBefore);
});

test('opening and playing a project ten times leaves no audio context open', async () => {
  const createContext = jest.spyOn(phone.services.audioEngine, 'createContext');
  const listContextStates = () =>
    createContext.mock.results.map(({value}) => value.state);
  await renderApp(phone.services, {
    projects: [{durationMs: 1000, tracks: [STEMS[0]]}],
  });

  for (let openCount = 0; openCount < 10; openCount += 1) {
    await pressButton(/^Paper Lanterns,/);
    await startPlayback();
    await pressButton('Back');
  }

  await waitFor(() =>
    expect(listContextStates()).toEqual(Array(10).fill('closed')),
  );
});

test('explains that the system refused playback', async () => {
  await openMixer();
  jest
    .spyOn(phone.services.audioSession, 'activate')
    .mockRejectedValue(new Error('Session is busy'));
  await pressButton('Play');
  expect(await screen.findByText("Can't play right now")).toBeOnTheScreen();
});

describe('when Record opens the Paywall', () => {
  beforeEach(async () => {
    phone.api.setUsage({freeRecordingsUsed: 3});
    await openMixer();
    adjustSlider('Playhead', 'increment');
    await startPlayback();
    await pressButton('Record');
    await screen.findByText('Restore');
  });

  test('the audio is released', async () => {
    await waitFor(() =>
      expect(phone.services.audioSession.getNowPlaying()).toBeNull(),
    );
  });

  test('the playhead is kept', async () => {
    await pressButton('Close');
    expect(await screen.findByText('0:00.1')).toBeVisible();
  });
});
