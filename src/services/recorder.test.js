import {Platform} from 'react-native';
import {RecordingNotificationManager} from 'react-native-audio-api';

import {createRecorder} from './recorder';

const mockRecorder = {};

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/lib/commonjs/types'),
  AudioRecorder: jest.fn(() => mockRecorder),
  FilePreset: {High: {}},
  RecordingNotificationManager: {
    addEventListener: jest.fn(() => ({remove: jest.fn()})),
    hide: jest.fn(),
    show: jest.fn(),
  },
}));

const RECORDER_METHODS = [
  'clearOnAudioReady',
  'clearOnError',
  'connect',
  'disableFileOutput',
  'enableFileOutput',
  'onAudioReady',
  'onError',
  'start',
  'stop',
];

const ARMED_OPTIONS = {
  sampleRate: 44100,
  monitor: {context: {createRecorderAdapter: () => ({connect: jest.fn()})}},
};
const TAKE_OPTIONS = {...ARMED_OPTIONS, filePath: 'captures/take-id.wav'};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  for (const method of RECORDER_METHODS) {
    mockRecorder[method] = jest.fn(() => ({status: 'success'}));
  }
});

test('filePath becomes a subdirectory and a name without extension', async () => {
  await createRecorder().start(TAKE_OPTIONS);

  expect(mockRecorder.enableFileOutput).toHaveBeenCalledWith(
    expect.objectContaining({subDirectory: 'captures', channelCount: 1}),
  );
  expect(mockRecorder.start).toHaveBeenCalledWith({
    fileNameOverride: 'take-id',
  });
});

test('arming writes no file and shows no notification', async () => {
  await createRecorder().start(ARMED_OPTIONS);

  expect(mockRecorder.disableFileOutput).toHaveBeenCalled();
  expect(RecordingNotificationManager.show).not.toHaveBeenCalled();
});

test('an error status rejects', async () => {
  mockRecorder.start.mockResolvedValue({status: 'error', message: 'Busy'});

  await expect(createRecorder().start(TAKE_OPTIONS)).rejects.toThrow('Busy');
});

test.each([
  ['android', 1],
  ['ios', 0],
])('a take on %s shows and hides %i notification', async (os, count) => {
  Platform.OS = os;
  const recorder = createRecorder();
  await recorder.start(TAKE_OPTIONS);
  await recorder.stop();

  expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(count);
  expect(RecordingNotificationManager.hide).toHaveBeenCalledTimes(count);
});

test("the notification's action requests a stop", async () => {
  const onStopRequest = jest.fn();
  await createRecorder().start({...TAKE_OPTIONS, onStopRequest});

  const {calls} = RecordingNotificationManager.addEventListener.mock;
  new Map(calls).get('recordingNotificationPause')();

  expect(onStopRequest).toHaveBeenCalled();
});
