import {BLOCK_FRAMES, msToFrames, roundUpToBlock} from '../graph/units';

const CENTS_PER_SEMITONE = 100;

/**
 * @typedef {object} Stretch
 * @property {object} queueOptions For an AudioBufferQueueSourceNode.
 * @property {number} speed Timeline frames per context frame.
 * @property {number} latencyFrames From a queue's start to its first sound.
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
  if (speed === 1 && detune === 0) {
    return {queueOptions: {pitchCorrection: false}, speed, latencyFrames: 0};
  }
  const queueOptions = {pitchCorrection: true, playbackRate: speed, detune};
  const latencyMs = audioEngine.getStretchLatencyMs(queueOptions);
  const latencyFrames = roundUpToBlock(msToFrames(latencyMs, sampleRate));
  return {queueOptions, speed, latencyFrames};
}
