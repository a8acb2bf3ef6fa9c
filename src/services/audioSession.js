import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';

import AudioSupport from '../../specs/NativeAudioSupport';
import {createSerialQueue} from '../utils/serialQueue';

const SESSION_OPTIONS = {
  playback: {iosCategory: 'playback', iosMode: 'default', iosOptions: []},
  playAndRecord: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Without these, iOS plays through the earpiece and drops Bluetooth headphones.
    // Their microphone stays unused, since it would cut both ways to call quality.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  },
};

// iOS starts with every control enabled, and Android with none.
const LOCK_SCREEN_CONTROLS = {
  play: true,
  pause: true,
  seekTo: true,
  skipBackward: true,
  skipForward: true,
  previousTrack: false,
  nextTrack: false,
};

/** Converts the library's events, whose values are in seconds. */
const REMOTE_COMMANDS = {
  playbackNotificationPlay: () => ({type: 'play'}),
  playbackNotificationPause: () => ({type: 'pause'}),
  playbackNotificationSeekTo: ({value}) => ({
    type: 'seek',
    positionMs: value * 1000,
  }),
  playbackNotificationSkipForward: ({value}) => ({
    type: 'skip',
    offsetMs: value * 1000,
  }),
  playbackNotificationSkipBackward: ({value}) => ({
    type: 'skip',
    offsetMs: -value * 1000,
  }),
};

const toUnsubscribe = subscriptions => () =>
  subscriptions.forEach(subscription => subscription.remove());

/** On Android, this also runs the service that keeps background playback alive. */
async function showNowPlaying({
  title,
  durationMs,
  positionMs,
  speed,
  isPlaying,
}) {
  if (!(await PlaybackNotificationManager.isActive())) {
    for (const [control, isEnabled] of Object.entries(LOCK_SCREEN_CONTROLS)) {
      await PlaybackNotificationManager.enableControl(control, isEnabled);
    }
  }
  await PlaybackNotificationManager.show({
    title,
    artist: 'Takeapart',
    duration: durationMs / 1000,
    elapsedTime: positionMs / 1000,
    state: isPlaying ? 'playing' : 'paused',
    // On iOS the library ignores `state`; the rate alone stops the position.
    speed: isPlaying ? speed : 0,
  });
}

/** The system's side of audio. Each `on…` method returns its unsubscribe function. */
export function createAudioSession() {
  // An update that finished after `deactivate` would show the controls again.
  const runInOrder = createSerialQueue();

  return {
    /**
     * Rejects if the system refuses, as iOS does during a call.
     *
     * @param {'playback' | 'playAndRecord'} mode
     */
    async activate(mode) {
      AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
      // On Android, this requests audio focus.
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
    },

    /** Removes the lock-screen controls. On iOS it also ends a recording. */
    async deactivate() {
      await runInOrder(() => PlaybackNotificationManager.hide());
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },

    /** @param {import('../audio/playback/systemControls').NowPlaying} nowPlaying */
    showNowPlaying: nowPlaying => runInOrder(() => showNowPlaying(nowPlaying)),

    /** @returns {Promise<import('../../specs/NativeAudioSupport').AudioRoute>} */
    getRoute: () => AudioSupport.getAudioRoute(),

    onRouteChange: listener =>
      toUnsubscribe([AudioSupport.onRouteChange(listener)]),

    /** Reports a call, an alarm or another app taking over the audio. */
    onInterruption: listener =>
      toUnsubscribe([
        AudioManager.addSystemEventListener('interruption', ({type}) => {
          if (type === 'began') {
            listener();
          }
        }),
      ]),

    onRemoteCommand: listener =>
      toUnsubscribe(
        Object.entries(REMOTE_COMMANDS).map(([eventName, toCommand]) =>
          PlaybackNotificationManager.addEventListener(eventName, event =>
            listener(toCommand(event)),
          ),
        ),
      ),
  };
}
