import {SplitMode} from '../../constants/project';
import {describeInsufficientSpace} from '../freeSpace';
import {getRequiredBytes} from './requiredSpace';

// The server's default limit, and the largest offset that Android can read.
const MAX_UPLOAD_BYTES = 2 * 1024 ** 3;

export const SUPPORTED_FORMATS_TEXT = 'm4a, mp3, wav, aif, flac or caf';

export const UNREADABLE_FILE_PROBLEM = {
  title: "Can't read this file",
  message: `It may be damaged, or not audio. Try ${SUPPORTED_FORMATS_TEXT}.`,
};

/**
 * @param {import('../../audio/import/inspectAudio').AudioDescription} audio
 * @param {{splitMode: string, sampleRate: number, freeBytes: number}} conditions
 * @returns {{title: string, message: string} | null} What blocks the import.
 */
export function findImportProblem(audio, {splitMode, sampleRate, freeBytes}) {
  const {durationMs, sizeBytes, isDecodable} = audio;
  const isSplit = splitMode !== SplitMode.None;
  if (isSplit && sizeBytes > MAX_UPLOAD_BYTES) {
    return {
      title: 'This file is over 2 GB',
      message:
        'Any length is fine. Compress it to m4a, mp3 or flac to split it.',
    };
  }
  if (!isSplit && !isDecodable) {
    return {
      title: "This phone can't play this format",
      message:
        'The file uses an Apple compression. Choose a split instead, and our server converts it.',
    };
  }
  const requiredBytes = getRequiredBytes({durationMs, sampleRate, splitMode});
  return freeBytes < requiredBytes
    ? describeInsufficientSpace({requiredBytes, freeBytes})
    : null;
}
