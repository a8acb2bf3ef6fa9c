import {scheduleRamp} from '../graph/automation';
import {createSilentBuffer} from '../graph/buffers';
import {BLOCK_FRAMES, msToFrames} from '../graph/units';
import {EDGE_FADE_MS} from './trackReader';

/**
 * Creates one buffer queue for each of `inputs`. The queues are always filled,
 * started and stopped together, which is what keeps the tracks sample-aligned.
 *
 * @param {import('../graph/nodeFactory').NodeFactory} nodes
 * @param {import('./stretch').Stretch} stretch
 */
export function createTrackQueues(nodes, inputs, stretch) {
  const {audioEngine, context, sampleRate} = nodes;
  const fadeFrames = msToFrames(EDGE_FADE_MS, sampleRate);
  const queues = inputs.map(
    () =>
      new audioEngine.AudioBufferQueueSourceNode(context, stretch.queueOptions),
  );
  const envelopes = inputs.map((input, index) => {
    const envelope = nodes.createGain(0);
    queues[index].connect(envelope).connect(input);
    return envelope;
  });
  let audibleFrame = Infinity;

  function scheduleFade(from, to, startFrame) {
    const ramp = {from, to, startFrame, endFrame: startFrame + fadeFrames};
    envelopes.forEach(envelope => scheduleRamp(nodes, envelope, ramp));
  }

  function releaseQueues() {
    // An empty native queue ignores stop(), and would never be freed.
    const padding = createSilentBuffer(audioEngine, {
      channelCount: 1,
      frameCount: BLOCK_FRAMES,
      sampleRate,
    });
    for (const queue of queues) {
      queue.stop(0);
      queue.enqueueBuffer(padding);
    }
  }

  return {
    /** @param {object[]} buffers One AudioBuffer a queue, all of one length. */
    enqueue(buffers) {
      queues.forEach((queue, index) => queue.enqueueBuffer(buffers[index]));
    },

    /** @param {import('./streamTiming').StreamTiming} timing */
    start({startFrame, offsetFrames, fadeInFrame}) {
      audibleFrame = fadeInFrame;
      const startTime = nodes.toSeconds(startFrame - stretch.latencyFrames);
      // The native start() throws if the offset is omitted.
      const offset = nodes.toSeconds(offsetFrames);
      queues.forEach(queue => queue.start(startTime, offset));
      scheduleFade(0, 1, fadeInFrame);
    },

    /** Fades out from the context frame `frame`; resolves once the queues are freed. */
    async stop(frame) {
      if (frame <= audibleFrame) {
        envelopes.forEach(({gain}) =>
          gain.cancelScheduledValues(nodes.toSeconds(frame)),
        );
        releaseQueues();
        return;
      }
      const fadeStartFrame = Math.max(frame, audibleFrame + fadeFrames);
      scheduleFade(1, 0, fadeStartFrame);
      await nodes.waitForFrame(fadeStartFrame + fadeFrames);
      releaseQueues();
    },
  };
}
