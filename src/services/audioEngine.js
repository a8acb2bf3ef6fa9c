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

// Fitted to the C++ core's mean delay over the app's range of speed and pitch.
const STRETCH_INPUT_LATENCY_MS = 62;
const STRETCH_OUTPUT_LATENCY_MS = 16;

class RealTimeContext extends AudioContext {
  timers = new Set();

  /** Calls `callback` once the clock has passed `time`, unless `close` comes first. */
  scheduleCallback(time, callback) {
    const timer = new ConstantSourceNode(this, {offset: 0});
    this.timers.add(timer);
    timer.onEnded = () => {
      this.removeTimer(timer);
      callback();
    };
    timer.connect(this.destination);
    timer.start();
    timer.stop(time);
  }

  /** A native registry holds each handler, and through it this whole context. */
  removeTimer(timer) {
    timer.onEnded = null;
    this.timers.delete(timer);
  }

  close() {
    this.timers.forEach(timer => this.removeTimer(timer));
    return super.close();
  }
}

/** The Web Audio classes that src/audio builds on, and what differs by engine. */
export function createAudioEngine() {
  return {
    AudioBuffer,
    AudioBufferQueueSourceNode,
    BiquadFilterNode,
    DelayNode,
    GainNode,
    OfflineAudioContext,

    createContext: sampleRate => new RealTimeContext({sampleRate}),

    /** Added to a frame count before it becomes a time that the engine truncates. */
    frameBias: 0.25,

    /** Converts interleaved 16-bit samples to an AudioBuffer on a native thread. */
    decodePcm: (base64, {sampleRate, channelCount}) =>
      decodePCMInBase64(base64, sampleRate, channelCount, true),

    /** The node's own getLatency() reports less than half of the real delay. */
    getStretchLatencyMs: ({playbackRate, detune}) =>
      (STRETCH_INPUT_LATENCY_MS * 2 ** (detune / 1200)) / playbackRate +
      STRETCH_OUTPUT_LATENCY_MS,
  };
}
