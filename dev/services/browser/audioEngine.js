import {getAmplitude, getPeak, getRms} from '../../testing/audio/measurements';
import {createAudioEngineOn} from '../audioEngine';
import {createOutputTap} from './outputTap';

function scheduleCallback(context, time, callback) {
  const timer = new ConstantSourceNode(context, {offset: 0});
  timer.onended = () => callback();
  timer.connect(context.destination);
  timer.start();
  timer.stop(time);
}

export function createAudioEngine() {
  let latestContext = null;

  /** Routes the output through a Gain, because a destination cannot be tapped. */
  class TappedAudioContext extends AudioContext {
    constructor(options) {
      // The default buffer size drops out while the page is busy drawing.
      super({...options, latencyHint: 'playback'});
      const output = this.createGain();
      output.connect(this.destination);
      Object.defineProperty(this, 'destination', {value: output});
      this.captureOutput = createOutputTap(this, output);
      latestContext = this;
    }
  }

  return {
    ...createAudioEngineOn(window),
    AudioContext: TappedAudioContext,
    scheduleCallback,

    /**
     * Measures the next `durationMs` of output, for end-to-end tests. Each channel
     * gets its peak, its RMS and the amplitude at each of `frequenciesHz`.
     */
    async measureOutput({durationMs, frequenciesHz = []}) {
      const context = latestContext;
      const channels =
        context?.state === 'running'
          ? await context.captureOutput(durationMs)
          : [[], []];
      const [left, right] = channels.map(samples => ({
        peak: getPeak(samples),
        rms: getRms(samples),
        amplitudes: frequenciesHz.map(frequencyHz =>
          getAmplitude(samples, frequencyHz, context?.sampleRate),
        ),
      }));
      return {left, right};
    },
  };
}
