import {createBuffer} from '../../src/audio/graph/buffers';
import {AudioBufferQueueSourceNode} from './bufferQueueSource';
import {decodePcmChannels} from './pcm';

/**
 * Implements the audioEngine service, apart from `createContext`, on the
 * classes of a standard Web Audio implementation.
 */
export function createAudioEngineOn(webAudio) {
  return {
    AudioBuffer: webAudio.AudioBuffer,
    AudioBufferQueueSourceNode,
    BiquadFilterNode: webAudio.BiquadFilterNode,
    DelayNode: webAudio.DelayNode,
    GainNode: webAudio.GainNode,
    OfflineAudioContext: webAudio.OfflineAudioContext,
    // A standard engine interpolates between frames, so times must be exact.
    frameBias: 0,
    decodePcm: async (base64, {sampleRate, channelCount}) =>
      createBuffer(
        webAudio,
        decodePcmChannels(base64, channelCount),
        sampleRate,
      ),
    // Buffers are stretched when they are enqueued, not while they play.
    getStretchLatencyMs: () => 0,
  };
}
