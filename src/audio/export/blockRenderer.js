import {throwIfAborted} from '../../utils/abort';
import {getChannels} from '../graph/buffers';
import {
  createLimiter,
  LIMITER_CEILING,
  LIMITER_LATENCY_FRAMES,
} from '../graph/limiter';
import {createMixGraph} from '../graph/mixGraph';
import {createNodeFactory} from '../graph/nodeFactory';
import {msToFrames, roundUpToBlock} from '../graph/units';
import {createTrackReader} from '../playback/trackReader';
import {planBatches} from './batches';
import {CHANNEL_COUNT} from './formats';

// Twelve release times of the limiter; the mic models' filters settle sooner.
const LIMITER_PRE_ROLL_MS = 1000;
// The native destination rescales audio above full scale, so a sum that is not
// yet limited leaves its context attenuated.
const PARTIAL_SUM_GAIN = 1 / 32;

/**
 * Renders any range of a mixdown as it would sound in one continuous render.
 *
 * @param {import('./plan').Mixdown} mixdown
 * @param {AbortSignal} [signal]
 * @returns {(startFrame: number, endFrame: number) => Promise<Float32Array[]>}
 */
export function createBlockRenderer(services, mixdown, signal) {
  const {audioEngine} = services;
  const {tracks, sampleRate, gain, ceiling} = mixdown;
  const trackReader = createTrackReader(services, sampleRate);

  /** Opposite gains around the limiter lower its ceiling, but not the level. */
  function connectFinalOutput(nodes) {
    const ceilingRatio = ceiling / LIMITER_CEILING;
    const input = nodes.createGain(gain / ceilingRatio);
    const output = nodes.createGain(ceilingRatio);
    input.connect(createLimiter(nodes, output));
    output.connect(nodes.context.destination);
    return input;
  }

  function connectPartialOutput(nodes) {
    const input = nodes.createGain(PARTIAL_SUM_GAIN);
    input.connect(nodes.context.destination);
    return input;
  }

  async function connectSources(nodes, output, batch) {
    const graph = createMixGraph(nodes, output);
    graph.setTracks(batch.sources.map(({track}) => track));
    for (const {track, startFrame, endFrame} of batch.sources) {
      nodes.playBuffer(
        await trackReader.readRange(track, startFrame, endFrame - startFrame),
        graph.getInput(track.id),
        startFrame - batch.startFrame,
      );
    }
  }

  /** Adds `batch` to `partialSum`, the result of the batches before it. */
  async function renderBatch(batch, partialSum, connectOutput) {
    const frameCount = batch.endFrame - batch.startFrame;
    const context = new audioEngine.OfflineAudioContext(
      CHANNEL_COUNT,
      frameCount,
      sampleRate,
    );
    const nodes = createNodeFactory(audioEngine, context);
    const output = connectOutput(nodes);
    await connectSources(nodes, output, batch);
    if (partialSum) {
      const input = nodes.createGain(1 / PARTIAL_SUM_GAIN);
      input.connect(output);
      nodes.playBuffer(partialSum, input, frameCount - partialSum.length);
    }
    throwIfAborted(signal);
    return context.startRendering();
  }

  return async function renderBlock(startFrame, endFrame) {
    const range = {
      startFrame: startFrame - msToFrames(LIMITER_PRE_ROLL_MS, sampleRate),
      endFrame: roundUpToBlock(endFrame + LIMITER_LATENCY_FRAMES),
    };
    const batches = planBatches(tracks, range, sampleRate);
    const finalBatch = batches.pop();
    let partialSum = null;
    for (const batch of batches) {
      partialSum = await renderBatch(batch, partialSum, connectPartialOutput);
    }
    const mix = await renderBatch(finalBatch, partialSum, connectFinalOutput);
    const originFrame = finalBatch.startFrame - LIMITER_LATENCY_FRAMES;
    return getChannels(mix).map(samples =>
      samples.subarray(startFrame - originFrame, endFrame - originFrame),
    );
  };
}
