import {
  AudioBuffer,
  AudioBufferQueueSourceNode,
  AudioContext,
  BiquadFilterNode,
  ConstantSourceNode,
  decodePCMInBase64,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

// The stretcher's search interval plus two of its windows.
const STRETCH_INPUT_MS = 70;

/** The Web Audio classes that src/audio builds on, and what differs by engine. */
export function createAudioEngine() {
  return {
    AudioBuffer,
    AudioBufferQueueSourceNode,
    AudioContext,
    BiquadFilterNode,
    ConstantSourceNode,
    DelayNode,
    GainNode,
    OfflineAudioContext,

    /** Added to a frame count before it becomes a time that the engine truncates. */
    frameBias: 0.25,

    /** Converts interleaved 16-bit samples to an AudioBuffer on a native thread. */
    decodePcm: (base64, {sampleRate, channelCount}) =>
      decodePCMInBase64(base64, sampleRate, channelCount, true),

    /** The node's own getLatency() reports less than half of the real delay. */
    getStretchLatencyMs: ({playbackRate, detune}) =>
      (STRETCH_INPUT_MS * 2 ** (detune / 1200)) / playbackRate,

    /** Calls `callback` once the context's clock has passed `time`. */
    scheduleCallback(context, time, callback) {
      const timer = new ConstantSourceNode(context, {offset: 0});
      timer.onEnded = () => {
        // The engine holds the handler, and the handler keeps `timer` from being
        // collected, until this line.
        timer.onEnded = null;
        callback();
      };
      timer.connect(context.destination);
      timer.start();
      timer.stop(time);
    },
  };
}
