import {basename} from 'node:path';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const VOCALS = {stemType: 'vocals'};
const BASS = {stemType: 'bass'};
const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;

const phone = setUpTestPhone();

async function openExport(projectFields, settings) {
  const project = {
    title: 'Demo',
    durationMs: 1000,
    tracks: [VOCALS, BASS],
    ...projectFields,
  };
  await renderApp(phone.services, {projects: [project], settings});
  fireEvent.press(await screen.findByText('Demo'));
  await pressButton('Export');
  await screen.findByText('What to export');
}

const chooseOption = name => fireEvent.press(screen.getByRole('radio', {name}));

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const silenceDiagnostics = () =>
  jest.spyOn(phone.services.diagnostics, 'reportError').mockImplementation();

async function waitForSentFile() {
  const {sentFiles} = phone.services.sharing;
  await waitFor(() => expect(sentFiles).toHaveLength(1));
  return sentFiles[0];
}

test('the format and sample rate start as in Settings', async () => {
  await openExport({}, {exportFormat: 'm4a', sampleRate: 48000});

  expect(screen.getByRole('radio', {name: 'M4A'})).toBeChecked();
  await expectText('48 kHz · 32 KB');
});

test('another track can be chosen and shared', async () => {
  await openExport();
  chooseOption('Selected track. Vocals');
  chooseOption('Bass');
  await pressButton('Export track');
  await pressButton('Share');

  expect(basename((await waitForSentFile()).path)).toBe('Demo - Bass.wav');
});

test('an installed mastering app receives the mix', async () => {
  phone.services.sharing.simulateMasteringAppInstalled(true);
  await openExport();
  await pressButton('Export mix');
  await pressButton('Send to mastering app');

  expect(await waitForSentFile()).toMatchObject({
    destination: 'masteringApp',
    mimeType: 'audio/wav',
  });
});

test('a finished export is not offered for other choices', async () => {
  await openExport();
  await pressButton('Export mix');
  await expectText('Your mix is ready');

  chooseOption('M4A');

  expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
});

test('a failed export can be tried again', async () => {
  silenceDiagnostics();
  await openExport();
  jest
    .spyOn(phone.services.fileSystem, 'appendBase64')
    .mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Export mix');
  await expectText("The export didn't finish");

  await pressButton('Try again');

  await expectText('Your mix is ready');
});

test('a failed save is shown, and the export stays ready', async () => {
  silenceDiagnostics();
  jest
    .spyOn(phone.services.documents, 'saveFile')
    .mockRejectedValue(new Error('EIO'));
  await openExport();
  await pressButton('Export mix');
  await pressButton('Save to Files');

  await expectText("Couldn't save the file");
  await expectText('Your mix is ready');
});

test('too little space says how much to free', async () => {
  await openExport();
  phone.services.fileSystem.simulateFreeBytes(5_000_000);
  await pressButton('Export mix');

  await expectText(/Free up 15.2 MB/);
});

test('a mix that is too long for WAV can be exported as M4A', async () => {
  await openExport({tracks: [{...VOCALS, startOffsetMs: SEVEN_HOURS_MS}]});
  await expectText('Too long for WAV');
  expect(screen.getByRole('button', {name: 'Export mix'})).toBeDisabled();

  chooseOption('M4A');

  expect(screen.getByRole('button', {name: 'Export mix'})).toBeEnabled();
});

test('a track with a missing file is named, and the rest is exported', async () => {
  silenceDiagnostics();
  await openExport({tracks: [VOCALS, {...BASS, isFileMissing: true}]});
  await expectText('Bass will be left out');

  await pressButton('Export mix');

  await expectText('Your mix is ready');
});

test('a track with a missing file cannot be exported alone', async () => {
  silenceDiagnostics();
  await openExport({tracks: [{...VOCALS, isFileMissing: true}, BASS]});

  chooseOption('Selected track. Vocals');

  await expectText('Nothing to export');
  expect(screen.getByRole('button', {name: 'Export track'})).toBeDisabled();
});

test('a mix with every track muted cannot be exported', async () => {
  await openExport({tracks: [{...VOCALS, muted: true}]});

  await expectText('Every track is muted');
  expect(screen.getByRole('button', {name: 'Export mix'})).toBeDisabled();
});

test.each([{speed: 0.75}, {pitchSemitones: -2}])(
  'with %j the screen says that the original is exported',
  async practice => {
    await openExport(practice);

    await expectText('Export uses the original speed and key');
  },
);
