import {
  MAX_TAKE_HOURS,
  MIN_FREE_BYTES_TO_RECORD,
  StopReason,
} from '../../constants/recording';
import {FREE_SPACE_MARGIN_BYTES} from '../../utils/freeSpace';
import {BYTES_PER_SAMPLE} from '../files';

export const hasSpaceToRecord = async fileSystem =>
  (await fileSystem.getFreeBytes()) >= MIN_FREE_BYTES_TO_RECORD;

/** Resolves with the StopReason for a take of `frameCount`, or null to continue. */
export async function findReachedLimit(fileSystem, {frameCount, sampleRate}) {
  if (frameCount >= MAX_TAKE_HOURS * 3600 * sampleRate) {
    return StopReason.MaxDuration;
  }
  // Saving copies the capture before it removes it.
  const requiredBytes = frameCount * BYTES_PER_SAMPLE + FREE_SPACE_MARGIN_BYTES;
  return (await fileSystem.getFreeBytes()) < requiredBytes
    ? StopReason.LowStorage
    : null;
}
