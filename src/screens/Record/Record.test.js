import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createRecording} from '../../../dev/testing/recordings';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const phone = setUpTestPhone();

const PROJECT = {durationMs: 2000, tracks: [{stemType: 'bass'}]};

const pressSwitch = async name =>
  fireEvent.press(await screen.findByRole('switch', {name}));

async function openRecord(project) {
  await renderApp(phone.services, {projects: [{...PROJECT, ...project}]});
  fireEvent.press(await screen.findByText('Paper Lanterns'));
  await pressButton('Record');
}

async function captureSeconds(seconds) {
  const {recorder, audioEngine} = phone.services;
  await waitFor(() => expect(recorder.isCapturing()).toBe(true));
  await audioEngine.simulateElapsedTime(seconds);
}

/** Starts a take without a count-in, and leaves it running. */
async function recordSeconds(seconds) {
  await pressSwitch('Count-in');
  await pressButton('Start recording');
  await captureSeconds(seconds);
}

function changeAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(appState);
  }
}

const findLane = name => screen.findByRole('button', {name});

test('shows the recorder on return from Settings', async () => {
  phone.services.microphonePermission.simulateDenial();
  await openRecord();

  await pressButton('Open Settings');
  await act(async () => changeAppState('background'));
  await act(async () => changeAppState('active'));

  expect(await screen.findByLabelText('Start recording')).toBeOnTheScreen();
});

test('shows the input level when armed', async () => {
  await openRecord();

  await pressSwitch('Arm');
  await captureSeconds(0.2);

  expect(await screen.findByText('−12 dB')).toBeOnTheScreen();
});

test('disarms in the background', async () => {
  await openRecord();
  await pressSwitch('Arm');
  await captureSeconds(0.1);

  changeAppState('background');

  await waitFor(() =>
    expect(phone.services.recorder.isCapturing()).toBe(false),
  );
});

test('keeps recording in the background', async () => {
  await openRecord();
  await recordSeconds(0.2);

  changeAppState('background');
  await captureSeconds(1.3);

  expect(await screen.findByText(/^0:01\.\d$/)).toBeOnTheScreen();
});

test('counts the beats of the count-in', async () => {
  await openRecord({bpm: 120});

  await pressButton('Start recording');
  await captureSeconds(1.4);

  expect(await screen.findByRole('timer', {name: '3'})).toBeOnTheScreen();
});

test('warns about feedback on the speaker until monitoring is off', async () => {
  phone.services.audioSession.simulateRouteChange({output: 'speaker'});
  await openRecord();
  const warning = await screen.findByText('The speaker would cause feedback');

  await pressSwitch('Monitoring');

  await waitFor(() => expect(warning).not.toBeOnTheScreen());
});

test.each([{speed: 0.75}, {pitchSemitones: 2}])(
  'says that recording ignores the practice setting %j',
  async practice => {
    await openRecord(practice);

    expect(
      await screen.findByText('Original speed and pitch'),
    ).toBeOnTheScreen();
  },
);

test('steps the take timing', async () => {
  await openRecord();

  await pressButton('Decrease take delay');

  expect(await screen.findByText('10 ms earlier')).toBeOnTheScreen();
});

test('discards a short take without using the quota', async () => {
  await openRecord();
  await recordSeconds(0.3);

  await pressButton('Stop recording');

  expect(await screen.findByText('Take too short')).toBeOnTheScreen();
  expect(screen.getByText('3 free takes left')).toBeOnTheScreen();
});

test('explains that recording needs 200 MB', async () => {
  await openRecord();
  phone.services.fileSystem.simulateFreeBytes(199_000_000);

  await pressButton('Start recording');

  expect(await screen.findByText(/needs 200 MB free/)).toBeOnTheScreen();
});

test.each([
  ['arming', () => pressSwitch('Arm')],
  ['recording', () => pressButton('Start recording')],
])('explains a microphone that fails when %s', async (_, pressControl) => {
  jest.spyOn(phone.services.diagnostics, 'reportError').mockImplementation();
  phone.services.recorder.simulateStartError(new Error('Input is busy'));
  await openRecord();

  await pressControl();

  expect(
    await screen.findByText("Couldn't use the microphone"),
  ).toBeOnTheScreen();
});

test('says that a take interrupted by a call is kept', async () => {
  await openRecord();
  await recordSeconds(1);

  phone.services.audioSession.simulateInterruption();

  expect(await screen.findByText(/^Take 1 is kept/)).toBeOnTheScreen();
});

test('saves the take when a shared file opens over it', async () => {
  await openRecord();
  await recordSeconds(1);

  await act(() =>
    phone.services.incomingFiles.simulateShare(createRecording('Demo.wav')),
  );
  await screen.findByText('Shared from another app');
  await pressButton('Close');

  expect(await screen.findByText(/^Take 1 is kept/)).toBeOnTheScreen();
});

test('saves the take when the screen is closed during it', async () => {
  await openRecord();
  await recordSeconds(1);

  await pressButton('Close');

  expect(await findLane('Take 1')).toBeOnTheScreen();
});

test.each(['Stop recording', 'Close'])(
  'hands a new recording to Import after "%s"',
  async buttonName => {
    await renderApp(phone.services);
    await pressButton('Import');
    await pressButton('New recording');
    await recordSeconds(1);

    await pressButton(buttonName);

    expect(await screen.findByText(/^Recording \w+ \d/)).toBeOnTheScreen();
  },
);
