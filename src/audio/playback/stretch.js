import {BLOCK_FRAMES, msToFrames, roundUpToBlock} from '../graph/units';

const CENTS_PER_SEMITONE = 100;
// Rounding makes the native pitch shifter fall behind by about 10 ms a minute.
const PITCH_SHIFT_LIFETIME_MS = 60_000;

/**
 * @typedef {object} Stretch
 * @property {object} queueOptions For an AudioBufferQueueSourceNode.
 * @property {number} speed Timeline frames per context frame.
 * @property {number} latencyFrames From a queue's start to its first sound.
 * @property {number} lifetimeFrames After this long, the queues are replaced.
 */

/**
 * @param {import('../graph/nodeFactory').NodeFactory} nodes
 * @param {import('./playbackSettings').Practice} practice
 * @returns {Stretch}
 */
export function getStretch({audioEngine, sampleRate}, practice) {
  // The native queue feeds its stretcher a whole number of frames per block,
  // rounded up. At any other rate the surplus would accumulate without bound.
  const speed = Math.round(practice.speed * BLOCK_FRAMES) / BLOCK_FRAMES;
  const detune = practice.pitchSemitones * CENTS_PER_SEMITONE;
  const pitchCorrection = speed !== 1 || detune !== 0;
  const queueOptions = {pitchCorrection, playbackRate: speed, detune};
  const latencyMs = pitchCorrection
    ? audioEngine.getStretchLatencyMs(queueOptions)
    : 0;
  const lifetimeMs = detune === 0 ? Infinity : PITCH_SHIFT_LIFETIME_MS;
  return {
    queueOptions,
    speed,
    latencyFrames: roundUpToBlock(msToFrames(latencyMs, sampleRate)),
    lifetimeFrames: msToFrames(lifetimeMs, sampleRate),
  };
}
