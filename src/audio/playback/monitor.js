import {DEFAULT_EFFECTS} from '../../constants/mix';
import {createMixGraph} from '../graph/mixGraph';

const MONITOR_TRACK = {
  ...DEFAULT_EFFECTS,
  id: 'monitor',
  solo: false,
  volumeDb: 0,
  pan: 0,
};

/**
 * Creates the path on which a performer hears the microphone. It is a track like
 * any other, so it sounds as the take will. It starts switched off.
 */
export function createMonitor({nodes, masterInput}) {
  const graph = createMixGraph(nodes, masterInput);

  /** @param {{isOn: boolean, micModelId: string | null}} settings */
  const update = ({isOn, micModelId}) =>
    graph.setTracks([{...MONITOR_TRACK, muted: !isOn, micModelId}]);

  update({isOn: false, micModelId: null});
  return {
    context: nodes.context,
    input: graph.getInput(MONITOR_TRACK.id),
    update,
  };
}
