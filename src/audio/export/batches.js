import {sumValues} from '../../utils/sumValues';
import {getEffectTailMs, MAX_TRACKS_PER_BATCH} from '../graph/mixGraph';
import {BLOCK_FRAMES, msToFrames} from '../graph/units';
import {getTrackSpan} from '../playback/trackTiming';

// 64 MB of decoded stereo audio. The longest delay needs over two minutes of
// pre-roll, so such a track is rendered alone.
const MAX_BATCH_SOURCE_FRAMES = 8_000_000;

/**
 * @typedef {object} Source The timeline range to read from a track.
 * @property {object} track
 * @property {number} startFrame
 * @property {number} endFrame
 *
 * @typedef {object} Batch What one offline context renders.
 * @property {Source[]} sources
 * @property {number} startFrame No later than that of the batch before it.
 * @property {number} endFrame
 */

// The native convolver's output depends on where its 128-frame partitions fall.
const alignStartFrame = frame =>
  Math.floor(Math.max(0, frame) / BLOCK_FRAMES) * BLOCK_FRAMES;

/** Starts early by the track's effect tail, which sounds into `range`. */
function planSource(track, range, sampleRate) {
  const span = getTrackSpan(track, sampleRate);
  const preRollFrames = msToFrames(getEffectTailMs(track), sampleRate);
  return {
    track,
    startFrame: alignStartFrame(
      Math.max(span.startFrame, range.startFrame - preRollFrames),
    ),
    endFrame: Math.min(span.endFrame, range.endFrame),
  };
}

function fitsOneContext(sources) {
  const frameCount = sumValues(
    sources.map(({startFrame, endFrame}) => endFrame - startFrame),
  );
  return (
    sources.length <= MAX_TRACKS_PER_BATCH &&
    frameCount <= MAX_BATCH_SOURCE_FRAMES
  );
}

/**
 * Divides the tracks that sound in `range` among as few contexts as the native
 * engine's graph limit and memory allow.
 *
 * @param {{startFrame: number, endFrame: number}} range
 * @returns {Batch[]} At least one.
 */
export function planBatches(tracks, range, sampleRate) {
  const audibleSources = tracks
    .map(track => planSource(track, range, sampleRate))
    .filter(({startFrame, endFrame}) => startFrame < endFrame)
    .sort((first, second) => second.startFrame - first.startFrame);

  const groups = [[]];
  for (const source of audibleSources) {
    if (fitsOneContext([...groups.at(-1), source])) {
      groups.at(-1).push(source);
    } else {
      groups.push([source]);
    }
  }
  return groups.map(sources => ({
    sources,
    startFrame: Math.min(
      alignStartFrame(range.startFrame),
      ...sources.map(({startFrame}) => startFrame),
    ),
    endFrame: range.endFrame,
  }));
}
