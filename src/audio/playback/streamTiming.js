import {msToFrames, roundUpToBlock} from '../graph/units';

// Time to start every queue, and for settings changed in a pause to glide in.
const START_LEAD_MS = 60;
// A stretcher's first output fades in by itself. The previous stream covers that.
const WARM_UP_MS = 25;

/**
 * @typedef {object} StreamTiming
 * @property {number} startFrame The context frame at which the stream starts.
 * @property {number} offsetFrames The stream frame that it starts from.
 * @property {number} fadeInFrame The context frame from which it is heard.
 *
 * @typedef {object} Anchor A point that a replacement stream continues from.
 * @property {number} positionFrame On the timeline.
 * @property {number} contextFrame When that position plays.
 */

function getEarliestFrame(nodes, {stretch}) {
  const leadFrames = msToFrames(START_LEAD_MS, nodes.sampleRate);
  // The native stretcher misreads a start time that is not on a block boundary.
  return (
    roundUpToBlock(nodes.getCurrentFrame() + leadFrames) + stretch.latencyFrames
  );
}

/**
 * Times a stream that starts from silence, after `countInFrames`.
 *
 * @returns {StreamTiming}
 */
export function getStartTiming(nodes, plan, countInFrames) {
  const startFrame =
    getEarliestFrame(nodes, plan) + roundUpToBlock(countInFrames);
  return {startFrame, offsetFrames: 0, fadeInFrame: startFrame};
}

/**
 * Times a stream that was planned from `anchor` and takes over from `previous`. It
 * skips the audio that `previous` plays in the meantime.
 *
 * @returns {StreamTiming}
 */
export function getHandoverTiming(nodes, plan, previous, anchor) {
  const startFrame = Math.max(
    getEarliestFrame(nodes, plan),
    anchor.contextFrame,
  );
  const elapsedFrames = startFrame - anchor.contextFrame;
  const isContinuous = plan.timelineMap.getPosition(0) === anchor.positionFrame;
  const warmUpFrames = Math.min(
    elapsedFrames,
    msToFrames(WARM_UP_MS, nodes.sampleRate),
  );
  return {
    startFrame,
    offsetFrames: isContinuous ? Math.round(elapsedFrames * previous.speed) : 0,
    fadeInFrame: Math.max(startFrame + warmUpFrames, previous.fadeInFrame),
  };
}
