import {createFader} from '../graph/automation';
import {createLimiter} from '../graph/limiter';
import {createMeter} from '../graph/meter';
import {createMixGraph, MAX_TRACKS_PER_BATCH} from '../graph/mixGraph';

/** @typedef {ReturnType<typeof createOutput>} Output */

/**
 * Builds the real-time graph: tracks → mix fader and meter → limiter → device.
 *
 * @param {import('../graph/nodeFactory').NodeFactory} nodes
 */
export function createOutput(nodes) {
  const {context} = nodes;
  const masterInput = createLimiter(nodes, context.destination);
  const mixFader = createFader(nodes);
  const mixInput = nodes.createBus().node;
  mixInput.connect(mixFader.node).connect(masterInput);
  const mixGraph = createMixGraph(nodes, mixInput);
  let tracks = [];

  const isBuilt = track => mixGraph.getInput(track.id) !== undefined;

  /**
   * Resolves once the graph has all of `nextTracks`. Only a rendering context
   * empties the native engine's bounded queues, so a suspended one is left alone
   * and a large project is built over several blocks.
   */
  async function setTracks(nextTracks) {
    tracks = nextTracks;
    while (context.state === 'running') {
      const deferredTracks = tracks
        .filter(track => !isBuilt(track))
        .slice(MAX_TRACKS_PER_BATCH);
      mixGraph.setTracks(
        tracks.filter(track => !deferredTracks.includes(track)),
      );
      if (deferredTracks.length === 0) {
        return;
      }
      await nodes.waitForFrame(nodes.getCurrentFrame());
    }
  }

  return {
    nodes,
    /** Reaches the limiter without passing the mix fader or the meter. */
    masterInput,
    setTracks,
    getTrackInput: mixGraph.getInput,
    setMuted: isMuted => mixFader.setGain(isMuted ? 0 : 1),
    readLevels: createMeter(nodes, mixFader.node),
  };
}
