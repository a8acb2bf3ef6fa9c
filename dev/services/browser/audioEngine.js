import {getAmplitude, getPeak, getRms} from '../../testing/audio/measurements';
import {createAudioEngineOn} from '../audioEngine';
import {createOutputTap} from './outputTap';

class RealTimeContext extends AudioContext {
  constructor(sampleRate) {
    // The default buffer size drops out while the page is busy drawing.
    super({sampleRate, latencyHint: 'playback'});
    // A destination cannot be tapped, so a Gain takes its role.
    const output = this.createGain();
    output.connect(this.destination);
    Object.defineProperty(this, 'destination', {value: output});
    this.captureOutput = createOutputTap(this, output);
  }

  scheduleCallback(time, callback) {
    const timer = new ConstantSourceNode(this, {offset: 0});
    timer.onended = () => callback();
    timer.connect(this.destination);
    timer.start();
    timer.stop(time);
  }
}

export function createAudioEngine() {
  let latestContext = null;

  return {
    ...createAudioEngineOn(window),

    createContext(sampleRate) {
      latestContext = new RealTimeContext(sampleRate);
      return latestContext;
    },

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
