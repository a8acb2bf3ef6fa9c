import {setImmediate} from 'node:timers/promises';

import {createAudioEngine as createPhoneAudioEngine} from '../../src/services/audioEngine';
import {hostContexts} from './hostContext';

/** The phone's adapter, with the clock controls of the Node stand-in. */
export function createAudioEngine() {
  return {
    ...createPhoneAudioEngine(),

    async simulateElapsedTime(seconds) {
      await setImmediate();
      const context = hostContexts.at(-1);
      await context?.render(seconds * context.sampleRate);
    },

    getOutput: async () => hostContexts.at(-1).getOutput(),

    /** The core neither renders nor retains a node that is not enabled. */
    getEnabledNodeCount: () => hostContexts.at(-1).enabledNodeCount,
  };
}
