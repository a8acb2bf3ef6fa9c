/**
 * @typedef {{startFrame: number, endFrame: number}} FrameRange
 * @typedef {ReturnType<typeof createTimelineMap>} TimelineMap
 */

/**
 * Maps stream frames, which count up from 0 for as long as playback lasts, to
 * timeline frames, which wrap at the loop's end.
 *
 * @param {number} startFrame The timeline frame of stream frame 0. It must lie
 *   before the loop's end.
 * @param {FrameRange | null} loop
 */
export function createTimelineMap(startFrame, loop) {
  function getPosition(streamFrame) {
    const position = startFrame + streamFrame;
    if (!loop || position < loop.endFrame) {
      return position;
    }
    const loopFrames = loop.endFrame - loop.startFrame;
    return loop.startFrame + ((position - loop.startFrame) % loopFrames);
  }

  /**
   * Splits a range of stream frames into contiguous timeline ranges.
   *
   * @returns {Array<FrameRange & {streamFrame: number}>}
   */
  function getRanges(firstStreamFrame, endStreamFrame) {
    const ranges = [];
    let streamFrame = firstStreamFrame;
    while (streamFrame < endStreamFrame) {
      const position = getPosition(streamFrame);
      const endFrame = Math.min(
        position + endStreamFrame - streamFrame,
        loop?.endFrame ?? Infinity,
      );
      ranges.push({streamFrame, startFrame: position, endFrame});
      streamFrame += endFrame - position;
    }
    return ranges;
  }

  return {loop, getPosition, getRanges};
}
