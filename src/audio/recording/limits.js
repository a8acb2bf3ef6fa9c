import {
  MAX_TAKE_HOURS,
  MIN_FREE_BYTES_TO_RECORD,
  StopReason,
} from '../../constants/recording';
import {BYTES_PER_SAMPLE} from '../files';

// Covers the audio until the next check, the peaks file and the persisted state.
const MARGIN_BYTES = 20_000_000;

export const hasSpaceToRecord = async fileSystem =>
  (await fileSystem.getFreeBytes()) >= MIN_FREE_BYTES_TO_RECORD;

/** Resolves with the StopReason for a take of `frameCount`, or null to continue. */
export async function findReachedLimit(fileSystem, {frameCount, sampleRate}) {
  if (frameCount >= MAX_TAKE_HOURS * 3600 * sampleRate) {
    return StopReason.MaxDuration;
  }
  // Saving copies the capture before it removes it.
  const requiredBytes = frameCount * BYTES_PER_SAMPLE + MARGIN_BYTES;
  return (await fileSystem.getFreeBytes()) < requiredBytes
    ? StopReason.LowStorage
    : null;
}
