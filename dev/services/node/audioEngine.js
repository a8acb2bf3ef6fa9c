import {setImmediate} from 'node:timers/promises';

import * as webAudio from 'node-web-audio-api';

import {getChannels} from '../../../src/audio/graph/buffers';
import {roundUpToBlock} from '../../../src/audio/graph/units';
import {createAudioEngineOn} from '../audioEngine';

/** The length that `getOutput` renders; an offline context needs it in advance. */
const MAX_OUTPUT_SECONDS = 12;

/**
 * A real-time context on a virtual clock. Changes are scheduled on an offline
 * context as the clock advances, and rendered in one pass afterwards.
 */
class VirtualAudioContext extends webAudio.OfflineAudioContext {
  currentFrame = 0;
  virtualState = 'suspended';
  timers = [];

  constructor({sampleRate}) {
    super(2, MAX_OUTPUT_SECONDS * sampleRate, sampleRate);
  }

  get currentTime() {
    return this.currentFrame / this.sampleRate;
  }

  get state() {
    return this.virtualState;
  }

  async resume() {
    this.virtualState = 'running';
  }

  async suspend() {
    this.virtualState = 'suspended';
  }

  async close() {
    this.virtualState = 'closed';
  }

  /** A stop time in the past means now, not the start of the rendering. */
  createBufferSource() {
    const source = super.createBufferSource();
    const stop = source.stop.bind(source);
    source.stop = time => stop(Math.max(time, this.currentTime));
    return source;
  }

  /** Like the phone, fires after the block that contains `time`. */
  addTimer(time, callback) {
    const dueFrame = Math.max(
      this.currentFrame,
      Math.round(time * this.sampleRate),
    );
    this.timers.push({frame: roundUpToBlock(dueFrame + 1), callback});
    this.timers.sort((first, second) => first.frame - second.frame);
  }

  async advance(seconds) {
    const endFrame =
      this.currentFrame + roundUpToBlock(seconds * this.sampleRate);
    while (this.state === 'running' && this.currentFrame < endFrame) {
      this.currentFrame = Math.min(this.timers[0]?.frame ?? endFrame, endFrame);
      while (this.timers[0]?.frame === this.currentFrame) {
        this.timers.shift().callback();
      }
      await setImmediate();
    }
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
  let context = null;

  return {
    ...createAudioEngineOn(webAudio),
    GainNode,
    AudioContext: class extends VirtualAudioContext {
      constructor(options) {
        super(options);
        context = this;
      }
    },
    scheduleCallback: (target, time, callback) =>
      target.addTimer(time, callback),

    /** Advances the latest context's clock, letting reads finish on the way. */
    async simulateElapsedTime(seconds) {
      await setImmediate();
      await context?.advance(seconds);
    },

    /** Resolves with all that the latest context has played. Call it once. */
    async getOutput() {
      if (context.currentTime > MAX_OUTPUT_SECONDS) {
        throw new Error(`The output is longer than ${MAX_OUTPUT_SECONDS} s`);
      }
      const channels = getChannels(await context.startRendering());
      return channels.map(samples => samples.slice(0, context.currentFrame));
    },
  };
}
