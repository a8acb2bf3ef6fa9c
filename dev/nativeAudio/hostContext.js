import {setImmediate} from 'node:timers/promises';

import {startCoreProcess} from './coreProcess';
import {createHostNodeFactories, eventListeners} from './hostNodes';

const DESTINATION_ID = 0;
// The core has two ring buffers of 1,024 entries, and each keeps one free.
const MAX_PENDING_COUNT = 1023;

/** The contexts of the current test, oldest first. */
export const hostContexts = [];

export function createHostBuffer(channels, sampleRate) {
  const [{length}] = channels;
  return {
    channels,
    length,
    sampleRate,
    duration: length / sampleRate,
    numberOfChannels: channels.length,
    getChannelData: index => channels[index],
  };
}

function concatenate(arrays, length) {
  const result = new Float32Array(length);
  let offset = 0;
  for (const array of arrays) {
    result.set(array.subarray(0, length - offset), offset);
    offset += array.length;
  }
  return result;
}

/** Creates the JSI host object behind an AudioContext, with a manual clock. */
export function createHostContext(sampleRate) {
  const core = startCoreProcess();
  core.send('createContext', DESTINATION_ID, sampleRate);
  const renderedParts = [[], []];
  let analyserHistories = [];
  let analyserCount = 0;
  let pendingChangeCount = 0;
  let pendingEventCount = 0;
  let currentFrame = 0;

  function sendGraphChange(...command) {
    if (++pendingChangeCount > MAX_PENDING_COUNT) {
      throw new Error(
        `${pendingChangeCount} pending graph changes would hang a phone`,
      );
    }
    core.send(...command);
  }

  /** A context that is not running applies these at once, without queuing them. */
  function sendAudioEvent(...command) {
    if (
      context.state === 'running' &&
      ++pendingEventCount > MAX_PENDING_COUNT
    ) {
      throw new Error(`A phone would drop audio event ${pendingEventCount}`);
    }
    core.send(...command);
  }

  async function renderUntilEvent(frameCount) {
    core.send('render', DESTINATION_ID, frameCount);
    pendingChangeCount = 0;
    pendingEventCount = 0;
    const [left, right, listenerIds, [enabledNodeCount], ...histories] =
      await core.readReply();
    renderedParts[0].push(left);
    renderedParts[1].push(right);
    analyserHistories = histories;
    currentFrame += left.length;
    context.currentTime = currentFrame / sampleRate;
    context.enabledNodeCount = enabledNodeCount;
    listenerIds.forEach(listenerId => eventListeners.get(listenerId)?.({}));
  }

  const setState = state => async () => {
    context.state = state;
  };
  const factories = createHostNodeFactories(sendAudioEvent, sendGraphChange);
  const context = {
    ...factories,
    sampleRate,
    currentTime: 0,
    state: 'suspended',
    destination: {id: DESTINATION_ID},
    resume: setState('running'),
    suspend: setState('suspended'),
    close: setState('closed'),

    createAnalyser() {
      const index = analyserCount++;
      const analyser = factories.createAnalyser();
      analyser.getFloatTimeDomainData = array =>
        array.set(analyserHistories[index] ?? []);
      return analyser;
    },

    /** Renders while the context runs, and lets promises settle after each event. */
    async render(frameCount) {
      const endFrame = currentFrame + frameCount;
      while (context.state === 'running' && currentFrame < endFrame) {
        await renderUntilEvent(Math.ceil(endFrame - currentFrame));
        await setImmediate();
      }
    },
    getOutput: (frameCount = currentFrame) =>
      renderedParts.map(parts => concatenate(parts, frameCount)),
    stopCore: core.stop,
  };
  hostContexts.push(context);
  return context;
}

/** Creates the host object behind a stereo OfflineAudioContext. */
export function createOfflineHostContext(channelCount, frameCount, sampleRate) {
  if (channelCount !== 2) {
    throw new Error(
      `channelCount is ${channelCount}, but the harness renders 2`,
    );
  }
  const context = createHostContext(sampleRate);
  context.startRendering = async () => {
    await context.resume();
    await context.render(frameCount);
    context.stopCore();
    hostContexts.splice(hostContexts.indexOf(context), 1);
    return createHostBuffer(context.getOutput(frameCount), sampleRate);
  };
  return context;
}
