import {framesToMs, msToFrames} from '../graph/units';

/**
 * @typedef {object} TrackTiming The fields of a track that position it on the timeline.
 * @property {number} frameCount The length of its file.
 * @property {number} startOffsetMs Where the file begins; may be negative.
 * @property {number} trimStartMs
 * @property {number} trimEndMs
 */

/**
 * Returns the timeline frames of the file's first sample, and of the start and
 * exclusive end of its audible part.
 *
 * @param {TrackTiming} track
 */
export function getTrackSpan(track, sampleRate) {
  const fileStartFrame = msToFrames(track.startOffsetMs, sampleRate);
  const trimStartFrames = msToFrames(track.trimStartMs, sampleRate);
  const trimEndFrames = msToFrames(track.trimEndMs, sampleRate);
  return {
    fileStartFrame,
    startFrame: Math.max(0, fileStartFrame + trimStartFrames),
    endFrame: fileStartFrame + track.frameCount - trimEndFrames,
  };
}

/** @param {TrackTiming[]} tracks */
export function getTimelineFrameCount(tracks, sampleRate) {
  const endFrames = tracks.map(
    track => getTrackSpan(track, sampleRate).endFrame,
  );
  return Math.max(0, ...endFrames);
}

/** @param {TrackTiming[]} tracks */
export const getTimelineDurationMs = (tracks, sampleRate) =>
  Math.round(framesToMs(getTimelineFrameCount(tracks, sampleRate), sampleRate));
