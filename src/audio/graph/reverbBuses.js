// A Convolver is the most expensive node by far, so all tracks share three, and a
// track's size setting is a crossfade between two neighbors.
import {getSettledFrame} from './automation';
import {createBuffer} from './buffers';
import {getImpulseResponse} from './impulseResponse';
import {getEqualPowerGains, msToFrames} from './units';

export const ROOMS = [
  {decayMs: 350, preDelayMs: 5},
  {decayMs: 1100, preDelayMs: 15},
  {decayMs: 2600, preDelayMs: 25},
];

const getRoomTailMs = ({decayMs, preDelayMs}) => preDelayMs + decayMs;

/** Returns a track's send gain to each of `ROOMS`. */
export function getSendGains({reverbMix, reverbSize}) {
  const [, wetGain] = getEqualPowerGains(reverbMix / 100);
  const roomPosition = (reverbSize / 100) * (ROOMS.length - 1);
  return ROOMS.map((_, roomIndex) => {
    const distance = Math.min(1, Math.abs(roomPosition - roomIndex));
    const [roomGain] = getEqualPowerGains(distance);
    return wetGain * roomGain;
  });
}

export function getReverbTailMs(track) {
  const sendGains = getSendGains(track);
  const usedRooms = ROOMS.filter((_, roomIndex) => sendGains[roomIndex] > 0);
  return Math.max(0, ...usedRooms.map(getRoomTailMs));
}

function createRoomBus(nodes, output, room) {
  const {audioEngine, sampleRate} = nodes;
  const channels = getImpulseResponse(room, sampleRate);
  const input = nodes.createBus().node;
  const wet = input
    .connect(
      nodes.createConvolver(createBuffer(audioEngine, channels, sampleRate)),
    )
    .connect(nodes.createGain());
  const senders = new Set();
  let activationCount = 0;

  function addSender(node) {
    if (senders.size === 0) {
      activationCount++;
      wet.connect(output);
    }
    if (!senders.has(node)) {
      senders.add(node);
      node.connect(input);
    }
  }

  /** An unused bus is disconnected after its tail, which stops its processing. */
  function removeSender(node) {
    if (!senders.delete(node) || senders.size > 0) {
      return;
    }
    const lastActivation = activationCount;
    const tailFrames = msToFrames(getRoomTailMs(room), sampleRate);
    nodes.scheduleCallback(getSettledFrame(nodes) + tailFrames, () => {
      if (activationCount === lastActivation) {
        wet.disconnect(output);
      }
    });
  }

  return {addSender, removeSender};
}

/** @param {import('./nodeFactory').NodeFactory} nodes */
export function createReverbBuses(nodes, output) {
  const buses = [];

  /** Sets the gain of `fader`, a track's send, and creates its bus on first use. */
  function setSend(roomIndex, fader, gain) {
    if (gain > 0) {
      buses[roomIndex] ??= createRoomBus(nodes, output, ROOMS[roomIndex]);
      buses[roomIndex].addSender(fader.node);
    } else {
      buses[roomIndex]?.removeSender(fader.node);
    }
    fader.setGain(gain);
  }

  return {setSend};
}
