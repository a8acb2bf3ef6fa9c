import {createFader, getSettledFrame} from './automation';
import {createDelayStage} from './delayStage';
import {createMicStage} from './micStage';
import {createPanStage} from './panStage';
import {getSendGains, ROOMS} from './reverbBuses';
import {dbToGain, getEqualPowerGains} from './units';

/**
 * @typedef {import('./trackSettings').TrackSettings} TrackSettings
 *
 * @typedef {object} Stage One step of a track's processing.
 * @property {object} output
 * @property {(settings: TrackSettings) => void} update
 */

/**
 * Builds input → mic model → delay → pan → volume → dry output and reverb sends.
 * The sends follow the pan, so the reverb of a hard-panned track stays on its side.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function createTrackStrip(nodes, output, reverbBuses) {
  const input = nodes.createBus();
  const mic = createMicStage(nodes, input.node);
  const delay = createDelayStage(nodes, mic.output);
  const pan = createPanStage(nodes, delay.output);
  const volume = createFader(nodes);
  const dry = createFader(nodes);
  const sends = ROOMS.map(() => createFader(nodes));
  pan.output.connect(volume.node).connect(dry.node).connect(output);
  sends.forEach(send => volume.node.connect(send.node));
  let currentSettings;

  /** @param {TrackSettings} settings */
  function update(settings, isAudible) {
    currentSettings = settings;
    [mic, delay, pan].forEach(stage => stage.update(settings));
    getSendGains(settings).forEach((gain, roomIndex) =>
      reverbBuses.setSend(roomIndex, sends[roomIndex], gain),
    );
    const [dryGain] = getEqualPowerGains(settings.reverbMix / 100);
    dry.setGain(dryGain);
    volume.setGain(isAudible ? dbToGain(settings.volumeDb) : 0);
  }

  /** Fades the track out, then lets the engine free its nodes. */
  function remove() {
    update({...currentSettings, delayMix: 0, reverbMix: 0}, false);
    nodes.scheduleCallback(getSettledFrame(nodes), input.release);
  }

  return {input: input.node, update, remove};
}
