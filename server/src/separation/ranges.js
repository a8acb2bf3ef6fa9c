import {FLOAT_FRAME_BYTES} from '../audio/pcm.js';
import {UnreadableAudioError} from '../audio/probe.js';
import {countSegments, locateSegment, MODEL_SAMPLE_RATE} from './segments.js';
import {STEM_TYPES_BY_MODE} from './stemTypes.js';

/** 57 s: little to repeat after a crash, and small enough to hold in memory. */
export const SEGMENTS_PER_RANGE = 8;

/** Bounds memory when a file's timestamps understate its decoded length. */
const MAX_SEGMENTS_PER_RANGE = 2 * SEGMENTS_PER_RANGE;

/**
 * @typedef {object} Range One of `count` equal shares of a recording.
 * @property {number} index
 * @property {number} count
 */

const countFrames = durationMs =>
  Math.ceil((durationMs * MODEL_SAMPLE_RATE) / 1000);

/** @returns {Range[]} The units in which a recording is queued. */
export function planRanges(durationMs) {
  const segmentCount = countSegments(countFrames(durationMs));
  const count = Math.ceil(segmentCount / SEGMENTS_PER_RANGE);
  return Array.from({length: count}, (_, index) => ({index, count}));
}

/**
 * Returns the segments that `range` owns. All ranges share one segment grid, so
 * no segment is separated twice and a join between ranges is an ordinary
 * overlap between segments.
 *
 * @param {Range} range
 * @param {number} totalFrameCount The decoded length of the recording.
 * @returns {import('./segments.js').Span[]}
 * @throws {UnreadableAudioError} If the length is far from the planned one.
 */
export function planRangeSegments({index, count}, totalFrameCount) {
  const segmentCount = countSegments(totalFrameCount);
  if (segmentCount < count || segmentCount > count * MAX_SEGMENTS_PER_RANGE) {
    throw new UnreadableAudioError(
      `Timestamps imply ${count} ranges, but totalFrameCount=${totalFrameCount}`,
    );
  }
  const firstIndex = Math.ceil((index * segmentCount) / count);
  const endIndex = Math.ceil(((index + 1) * segmentCount) / count);
  return Array.from({length: endIndex - firstIndex}, (_, offset) =>
    locateSegment(firstIndex + offset, totalFrameCount),
  );
}

/** Returns the disk space that a job's mixture and range directories need. */
export function estimateScratchBytes(durationMs) {
  const signalCount = 1 + STEM_TYPES_BY_MODE.full.estimated.length;
  return signalCount * countFrames(durationMs) * FLOAT_FRAME_BYTES;
}
