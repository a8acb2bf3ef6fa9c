import {FREE_SPACE_MARGIN_BYTES} from '../../utils/freeSpace';
import {sumValues} from '../../utils/sumValues';
import {BYTES_PER_SAMPLE, WAV_HEADER_BYTES} from '../files';
import {AAC_BIT_RATE, CHANNEL_COUNT} from './formats';

// The size fields of a WAV file have 32 bits.
const MAX_WAV_BYTES = 2 ** 32 - 1;

/** @typedef {import('./plan').ExportPlan} ExportPlan */

/** @param {import('./plan').Mixdown} mixdown */
export const getDurationSeconds = ({startFrame, endFrame, sampleRate}) =>
  (endFrame - startFrame) / sampleRate;

function getWavBytes(seconds, sampleRate) {
  const frameCount = Math.round(seconds * sampleRate);
  return WAV_HEADER_BYTES + frameCount * CHANNEL_COUNT * BYTES_PER_SAMPLE;
}

/** The size of a mixdown after rendering, then after each conversion. */
function getStageBytes({format, sampleRate}, mixdown) {
  const seconds = getDurationSeconds(mixdown);
  return [
    getWavBytes(seconds, mixdown.sampleRate),
    sampleRate !== mixdown.sampleRate && getWavBytes(seconds, sampleRate),
    format === 'm4a' && Math.ceil((seconds * AAC_BIT_RATE) / 8),
  ].filter(Boolean);
}

const getOutputSizes = plan =>
  plan.mixdowns.map(mixdown => getStageBytes(plan, mixdown).at(-1));

/** @param {ExportPlan} plan */
export const estimateOutputBytes = plan => sumValues(getOutputSizes(plan));

/** @param {ExportPlan} plan */
export const exceedsWavLimit = plan =>
  plan.format === 'wav' &&
  getOutputSizes(plan).some(byteCount => byteCount > MAX_WAV_BYTES);

/**
 * The free space that an export needs: its audio files, plus the intermediate
 * files of one of them or, later, the zip.
 *
 * @param {ExportPlan} plan
 */
export function estimateRequiredBytes(plan) {
  const outputBytes = estimateOutputBytes(plan);
  const archiveBytes = plan.archiveName ? outputBytes : 0;
  const intermediateSizes = plan.mixdowns.map(mixdown =>
    sumValues(getStageBytes(plan, mixdown).slice(0, -1)),
  );
  return (
    outputBytes +
    Math.max(archiveBytes, ...intermediateSizes) +
    FREE_SPACE_MARGIN_BYTES
  );
}
