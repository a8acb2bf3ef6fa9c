import * as webAudio from 'node-web-audio-api';

import {getChannels} from '../../../src/audio/graph/buffers';
import {createAudioEngineOn} from '../audioEngine';
import {createVirtualTiming} from './virtualClock';

/** The length that `getOutput` renders; an offline context needs it in advance. */
const MAX_OUTPUT_SECONDS = 12;

/** Collects changes as its virtual clock advances, and renders them afterwards. */
class DeferredContext extends webAudio.OfflineAudioContext {
  constructor({sampleRate}) {
    super(2, MAX_OUTPUT_SECONDS * sampleRate, sampleRate);
  }

  /** A time in the past means now, not the start of the rendering. */
  createBufferSource() {
    const source = super.createBufferSource();
    for (const method of ['start', 'stop']) {
      const schedule = source[method].bind(source);
      source[method] = (time = 0, ...rest) =>
        schedule(Math.max(time, this.currentTime), ...rest);
    }
    return source;
  }
}

/**
 * The single rendering pass sees only the final graph, so a disconnection would
 * erase the past. The app disconnects only silent nodes; the native harness, which
 * renders block by block, verifies that.
 */
class GainNode extends webAudio.GainNode {
  disconnect() {}
}

/** `npm run test:audio:native` replaces this module with the phone's engine. */
export function createAudioEngine() {
  const timing = createVirtualTiming(DeferredContext);
  return {
    ...createAudioEngineOn(webAudio),
    ...timing,
    GainNode,

    /** Resolves with all that the latest context has played. Call it once. */
    async getOutput() {
      const context = timing.getLatestContext();
      if (context.currentTime > MAX_OUTPUT_SECONDS) {
        throw new Error(`The output is longer than ${MAX_OUTPUT_SECONDS} s`);
      }
      const channels = getChannels(await context.startRendering());
      return channels.map(samples => samples.slice(0, context.currentFrame));
    },
  };
}
