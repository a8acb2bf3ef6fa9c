import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';

import {createAudioSession} from './audioSession';

jest.mock('../../specs/NativeAudioSupport', () => ({}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
  PlaybackNotificationManager: {
    addEventListener: jest.fn(),
    enableControl: jest.fn(),
    hide: jest.fn(),
    isActive: jest.fn(),
    show: jest.fn(),
  },
}));

const PAUSED = {
  title: 'Demo',
  durationMs: 90_000,
  positionMs: 1500,
  speed: 0.5,
  isPlaying: false,
};

const getListener = (addListener, eventName) =>
  new Map(addListener.mock.calls).get(eventName);

beforeEach(() => jest.clearAllMocks());

test('a paused project is shown in seconds, at a rate of 0', async () => {
  await createAudioSession().showNowPlaying(PAUSED);

  expect(PlaybackNotificationManager.show).toHaveBeenCalledWith(
    expect.objectContaining({
      duration: 90,
      elapsedTime: 1.5,
      speed: 0,
      state: 'paused',
    }),
  );
});

test('deactivation hides the controls after an update in progress', async () => {
  const session = createAudioSession();
  await Promise.all([session.showNowPlaying(PAUSED), session.deactivate()]);

  const {hide, show} = PlaybackNotificationManager;
  expect(hide.mock.invocationCallOrder[0]).toBeGreaterThan(
    show.mock.invocationCallOrder[0],
  );
});

test('skipping backward is a negative offset in milliseconds', () => {
  const listener = jest.fn();
  createAudioSession().onRemoteCommand(listener);
  getListener(
    PlaybackNotificationManager.addEventListener,
    'playbackNotificationSkipBackward',
  )({value: 15});

  expect(listener).toHaveBeenCalledWith({type: 'skip', offsetMs: -15_000});
});

test('only the start of an interruption is reported', () => {
  const listener = jest.fn();
  createAudioSession().onInterruption(listener);
  const emit = getListener(AudioManager.addSystemEventListener, 'interruption');
  emit({type: 'began'});
  emit({type: 'ended'});

  expect(listener).toHaveBeenCalledTimes(1);
});
