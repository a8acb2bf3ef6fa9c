import {BYTES_PER_SAMPLE} from '../../audio/files';
import {msToFrames} from '../../audio/graph/units';
import {STEM_TYPES_BY_SPLIT_MODE} from '../../constants/project';
import {FREE_SPACE_MARGIN_BYTES} from '../freeSpace';

const CHANNEL_COUNT = 2;

/**
 * The free space that decoding a project's tracks needs. One track more than
 * the stems is counted: the FLAC file being decoded or, without a split, the
 * original.
 *
 * @param {{durationMs: number, sampleRate: number, splitMode: string}} project
 * @param {number} [storedStemCount] Stems that are already on disk.
 */
export function getRequiredBytes(
  {durationMs, sampleRate, splitMode},
  storedStemCount = 0,
) {
  const stemCount = STEM_TYPES_BY_SPLIT_MODE[splitMode].length;
  const frameCount = msToFrames(durationMs, sampleRate);
  const trackBytes = frameCount * CHANNEL_COUNT * BYTES_PER_SAMPLE;
  return (
    (stemCount - storedStemCount + 1) * trackBytes + FREE_SPACE_MARGIN_BYTES
  );
}
