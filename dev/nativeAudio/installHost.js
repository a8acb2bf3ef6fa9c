/* eslint-env jest */
// Defines the globals that react-native-audio-api's native module installs on a
// phone, so that the library's own JavaScript classes run on the harness.
import {
  createHostBuffer,
  createHostContext,
  createOfflineHostContext,
  hostContexts,
} from './hostContext';
import {eventListeners} from './hostNodes';
import {decodePcmChannels} from '../services/pcm';

jest.mock('react-native', () => ({
  Platform: {OS: 'ios', select: options => options.ios},
  StyleSheet: {create: styles => styles},
  TurboModuleRegistry: {get: () => ({install() {}})},
}));
jest.mock('react-native-worklets', () => ({createWorkletRuntime: () => null}));
// The library's player controls import images.
jest.mock(
  'react-native-audio-api/lib/commonjs/Audio/controls/AudioControls',
  () => ({}),
);

let lastListenerId = 0;

Object.assign(globalThis, {
  createAudioContext: createHostContext,
  createOfflineAudioContext: createOfflineHostContext,
  createAudioBuffer: (channelCount, frameCount, sampleRate) =>
    createHostBuffer(
      Array.from({length: channelCount}, () => new Float32Array(frameCount)),
      sampleRate,
    ),
  createAudioDecoder: () => ({
    decodeWithPCMInBase64: async (base64, sampleRate, channelCount) =>
      createHostBuffer(decodePcmChannels(base64, channelCount), sampleRate),
  }),
  AudioEventEmitter: {
    addAudioEventListener(eventName, listener) {
      eventListeners.set(++lastListenerId, listener);
      return String(lastListenerId);
    },
  },
});

afterEach(() => hostContexts.splice(0).forEach(context => context.stopCore()));
