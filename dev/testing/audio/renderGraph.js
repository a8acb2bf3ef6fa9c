import {createBuffer, getChannels} from '../../../src/audio/graph/buffers';
import {createMixGraph} from '../../../src/audio/graph/mixGraph';
import {createNodeFactory} from '../../../src/audio/graph/nodeFactory';
import {createAudioEngine} from '../../services/node/audioEngine';
import {NEUTRAL_SETTINGS, SAMPLE_RATE, sampleSignal, toFrames} from './signals';

/**
 * Renders what `buildGraph` connects to `output`, and resolves with the left and
 * right samples. `playSignals` feeds one signal a channel into a node.
 */
export async function renderGraph(seconds, buildGraph) {
  const audioEngine = createAudioEngine();
  const frameCount = toFrames(seconds);
  const context = new audioEngine.OfflineAudioContext(
    2,
    frameCount,
    SAMPLE_RATE,
  );
  const nodes = createNodeFactory(audioEngine, context);

  function playSignals(signals, input) {
    const channels = signals.map(signal => sampleSignal(signal, frameCount));
    nodes.playBuffer(
      createBuffer(audioEngine, channels, SAMPLE_RATE),
      input,
      0,
    );
  }

  buildGraph({nodes, output: context.destination, playSignals});
  return getChannels(await context.startRendering()).map(samples =>
    samples.slice(),
  );
}

/** Connects tracks, each given as `signals` and the settings that are not neutral. */
export function buildMix({nodes, output, playSignals}, trackFields) {
  const tracks = trackFields.map((fields, index) => ({
    ...NEUTRAL_SETTINGS,
    id: `track-${index}`,
    ...fields,
  }));
  const graph = createMixGraph(nodes, output);
  graph.setTracks(tracks);
  tracks.forEach(({id, signals}) => playSignals(signals, graph.getInput(id)));
}

/** Renders `buildMix` without the limiter. */
export const renderMix = (trackFields, seconds = 0.01) =>
  renderGraph(seconds, graph => buildMix(graph, trackFields));
