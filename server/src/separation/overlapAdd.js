import {CHANNEL_COUNT} from '../audio/pcm.js';
import {OVERLAP_FRAME_COUNT} from './segments.js';

const OVERLAP_LENGTH = OVERLAP_FRAME_COUNT * CHANNEL_COUNT;

/** Fades linearly from `tail` into the start of `samples`, in place. */
function applyCrossfade(tail, samples) {
  for (let index = 0; index < tail.length; index++) {
    const frame = Math.floor(index / CHANNEL_COUNT);
    const weight = (frame + 1) / (OVERLAP_FRAME_COUNT + 1);
    samples[index] = tail[index] + weight * (samples[index] - tail[index]);
  }
}

/**
 * Joins consecutive spans of one stem, each overlapping the next by
 * `OVERLAP_FRAME_COUNT`: segments into a range, and ranges into a recording.
 *
 * @param {AsyncIterable<Float32Array>} spans Modified in place.
 * @returns {AsyncGenerator<Float32Array>} Consecutive parts of the result.
 */
export async function* joinSpans(spans) {
  let tail = new Float32Array(0);
  for await (const samples of spans) {
    applyCrossfade(tail, samples);
    tail = samples.subarray(-OVERLAP_LENGTH);
    yield samples.subarray(0, -OVERLAP_LENGTH);
  }
  yield tail;
}
