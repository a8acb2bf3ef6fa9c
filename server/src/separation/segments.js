export const MODEL_SAMPLE_RATE = 44100;

/** HTDemucs takes exactly 7.8 s. */
export const SEGMENT_FRAME_COUNT = 343980;

/** 10% scores as well as the usual 25% and needs 17% fewer segments. */
export const OVERLAP_FRAME_COUNT = SEGMENT_FRAME_COUNT / 10;

const STRIDE_FRAME_COUNT = SEGMENT_FRAME_COUNT - OVERLAP_FRAME_COUNT;

/**
 * @typedef {object} Span Frames of the mixture, at `MODEL_SAMPLE_RATE`.
 * @property {number} startFrame
 * @property {number} frameCount
 */

/** Returns how many overlapping segments cover `totalFrameCount` frames. */
export function countSegments(totalFrameCount) {
  const frameCount = totalFrameCount - OVERLAP_FRAME_COUNT;
  return Math.max(1, Math.ceil(frameCount / STRIDE_FRAME_COUNT));
}

/** @returns {Span} Only the last segment is shorter than the model's input. */
export function locateSegment(index, totalFrameCount) {
  const startFrame = index * STRIDE_FRAME_COUNT;
  return {
    startFrame,
    frameCount: Math.min(SEGMENT_FRAME_COUNT, totalFrameCount - startFrame),
  };
}

/** @returns {Span} The span from the first of `spans` to the last. */
export function mergeSpans(spans) {
  const [{startFrame}] = spans;
  const endFrame = spans.at(-1).startFrame + spans.at(-1).frameCount;
  return {startFrame, frameCount: endFrame - startFrame};
}
