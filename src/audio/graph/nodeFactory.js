// Every node of a graph is created here, so that each workaround for a defect of
// react-native-audio-api's native engine is written once. A browser needs none.
import {msToFrames} from './units';

const STEREO = {channelCount: 2};
/** Mixes a stereo input down to (L + R) / 2. */
export const MONO = {channelCount: 1};
// The native engine has no ChannelSplitter or ChannelMerger. These two stand in.
/** Keeps only the left channel of a stereo input. */
export const LEFT_ONLY = {channelCount: 1, channelInterpretation: 'discrete'};
/** Puts a mono input on the left channel alone. */
export const DISCRETE_STEREO = {...STEREO, channelInterpretation: 'discrete'};

// Time for a change to reach the audio thread before it is due.
const SCHEDULING_LEAD_MS = 10;
// The native delay line wraps around when the delay is within a block of its
// maximum, and then does not delay at all.
const DELAY_MARGIN_FRAMES = 256;

/** @typedef {ReturnType<typeof createNodeFactory>} NodeFactory */

/**
 * @param {object} audioEngine The service.
 * @param {object} context A real-time or offline context of that engine.
 */
export function createNodeFactory(audioEngine, context) {
  const {sampleRate} = context;

  // The native engine truncates times to frames, so an exact quotient can land
  // one frame early.
  const toSeconds = frames => (frames + audioEngine.frameBias) / sampleRate;
  const getCurrentFrame = () => Math.round(context.currentTime * sampleRate);

  // Android stops JavaScript timers in the background; the audio clock keeps running.
  const scheduleCallback = (frame, callback) =>
    context.scheduleCallback(toSeconds(frame), callback);

  // In any other channel count mode a native node overwrites the buffer of its
  // input, which corrupts every other branch of that input.
  const toNodeOptions = layout => ({...layout, channelCountMode: 'explicit'});

  function createGain(gain = 1, layout = STEREO) {
    return new audioEngine.GainNode(context, {...toNodeOptions(layout), gain});
  }

  function createDelay(frameCount, layout = STEREO) {
    return new audioEngine.DelayNode(context, {
      ...toNodeOptions(layout),
      delayTime: toSeconds(frameCount),
      maxDelayTime: toSeconds(frameCount + DELAY_MARGIN_FRAMES),
    });
  }

  // Natively, a node that never had an input counts as a source that never ends.
  const silence = createGain(0, MONO);

  return {
    audioEngine,
    context,
    sampleRate,
    toSeconds,
    getCurrentFrame,
    createGain,
    createDelay,

    /** Returns the earliest frame at which a change can still take effect. */
    getNextFrame: () =>
      getCurrentFrame() + msToFrames(SCHEDULING_LEAD_MS, sampleRate),

    scheduleCallback,
    waitForFrame: frame =>
      new Promise(resolve => scheduleCallback(frame, resolve)),

    /**
     * Creates a Gain that stays active without a playing source, until `release`
     * is called. Natively, a Delay or Convolver whose sources have all ended goes
     * silent for good, even if another source starts during its tail.
     */
    createBus() {
      const node = silence.connect(createGain());
      return {node, release: () => silence.disconnect(node)};
    },

    /** Plays `buffer`, which must have the context's sample rate. */
    playBuffer(buffer, destination, startFrame) {
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(destination);
      source.start(toSeconds(startFrame));
      return source;
    },

    // The nodes below process in place. Their inputs must feed nothing else, and
    // they must feed exactly one node.

    createBiquad: options => new audioEngine.BiquadFilterNode(context, options),

    createOnePole(timeConstantMs) {
      const pole = Math.exp(-1 / msToFrames(timeConstantMs, sampleRate));
      return context.createIIRFilter([1 - pole, 0], [1, -pole]);
    },

    createShaper(curve) {
      // The native constructor ignores a `curve` option.
      const shaper = context.createWaveShaper();
      shaper.curve = Float32Array.from(curve);
      return shaper;
    },

    createConvolver(impulseResponse) {
      // Channel options make the native Convolver add its dry input, and it
      // crashes when rendered without a buffer. Assigning the buffer applies
      // `normalize`, so that comes first.
      const convolver = context.createConvolver();
      convolver.normalize = false;
      convolver.buffer = impulseResponse;
      return convolver;
    },
  };
}
