import {msToFrames} from '../graph/units';
import {getStretch} from './stretch';
import {createTimelineMap} from './timelineMap';
import {getTimelineFrameCount, getTrackSpan} from './trackTiming';

/**
 * @typedef {object} StreamPlan What a stream plays.
 * @property {import('./timelineMap').TimelineMap} timelineMap
 * @property {import('./stretch').Stretch} stretch
 * @property {number} frameCount Infinity for a loop and while recording.
 * @property {number} chunkFrames
 * @property {(streamFrame: number) => Promise<object[]>} readChunk
 */

/** Returns a string that changes when `settings` need a new stream. */
export function getStreamKey({tracks, loop, practice}, sampleRate) {
  const sources = tracks.map(track => [
    track.id,
    track.filePath,
    getTrackSpan(track, sampleRate),
  ]);
  return JSON.stringify([sources, loop, practice]);
}

/**
 * Plans playback from `positionFrame`, or from the loop's start if that position
 * is past the loop.
 *
 * @returns {StreamPlan}
 */
export function planStream({
  nodes,
  chunkReader,
  settings,
  positionFrame,
  isRecording,
}) {
  const {sampleRate} = nodes;
  const {tracks} = settings;
  const loop = settings.loop && {
    startFrame: msToFrames(settings.loop.startMs, sampleRate),
    endFrame: msToFrames(settings.loop.endMs, sampleRate),
  };
  const startFrame =
    loop && positionFrame >= loop.endFrame ? loop.startFrame : positionFrame;
  const timelineMap = createTimelineMap(startFrame, loop);
  const endFrame =
    loop || isRecording ? Infinity : getTimelineFrameCount(tracks, sampleRate);
  return {
    timelineMap,
    stretch: getStretch(nodes, settings.practice),
    frameCount: Math.max(0, endFrame - startFrame),
    chunkFrames: chunkReader.chunkFrames,
    readChunk: streamFrame =>
      chunkReader.readChunk(tracks, timelineMap, streamFrame),
  };
}
