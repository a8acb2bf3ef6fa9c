import {setImmediate} from 'node:timers/promises';

import {roundUpToBlock} from '../../../src/audio/graph/units';

/** Gives a context class the lifecycle of an AudioContext and a manual clock. */
const withVirtualClock = BaseContext =>
  class extends BaseContext {
    currentFrame = 0;
    virtualState = 'suspended';
    timers = [];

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

    /** Like the phone, fires after the block that contains `time`. */
    scheduleCallback(time, callback) {
      const dueFrame = Math.max(
        this.currentFrame,
        Math.round(time * this.sampleRate),
      );
      this.timers.push({frame: roundUpToBlock(dueFrame + 1), callback});
      this.timers.sort((first, second) => first.frame - second.frame);
    }

    /** Lets pending promises settle after each timer. */
    async advance(seconds) {
      const endFrame =
        this.currentFrame + roundUpToBlock(seconds * this.sampleRate);
      while (this.state === 'running' && this.currentFrame < endFrame) {
        this.currentFrame = Math.min(
          this.timers[0]?.frame ?? endFrame,
          endFrame,
        );
        while (this.timers[0]?.frame === this.currentFrame) {
          this.timers.shift().callback();
        }
        await setImmediate();
      }
    }
  };

/** Returns the members of an audioEngine that run `Context` on a manual clock. */
export function createVirtualTiming(Context) {
  const VirtualContext = withVirtualClock(Context);
  let latestContext = null;
  return {
    createContext(sampleRate) {
      latestContext = new VirtualContext({sampleRate});
      return latestContext;
    },
    getLatestContext: () => latestContext,

    /** Advances the latest context's clock, letting reads finish on the way. */
    async simulateElapsedTime(seconds) {
      await setImmediate();
      await latestContext?.advance(seconds);
    },
  };
}
