import {MIN_TAKE_MS} from '../../constants/recording';
import {
  BYTES_PER_SAMPLE,
  getTrackFilePath,
  repairWavHeader,
  toAbsolutePath,
  writeAtomically,
} from '../files';
import {msToFrames} from '../graph/units';
import {decodeAudio, importTrack} from '../import';

/**
 * @typedef {object} Take A recording that is not yet part of a project.
 * @property {string} id Becomes the ID of its track.
 * @property {string | null} projectId Null for a new recording, made for Import.
 * @property {string} createdAt ISO 8601.
 * @property {number} sampleRate
 * @property {number} startMs The playhead when the take began.
 * @property {string | null} micModelId
 * @property {boolean} hasCountIn
 * @property {number} timingOffsetMs The user's correction; positive is later.
 * @property {number} preRollMs The time in the capture file that belongs at
 *   `startMs`. It includes `timingOffsetMs`, so it can be negative.
 * @property {number | null} maxFrameCount Later frames of the file are dropped.
 */

/** Outside the project directories, from which unknown files are removed. */
export const CAPTURES_DIRECTORY = 'captures';

/** The file that the recorder writes, relative to the documents directory. */
export const getCapturePath = ({id}) => `${CAPTURES_DIRECTORY}/${id}.wav`;

/** Where a new recording waits for Import. The system could clear a cached one. */
export const getStagedTakePath = (fileSystem, {id}) =>
  toAbsolutePath(fileSystem, `${CAPTURES_DIRECTORY}/${id}-staged.wav`);

const getTrimStartMs = ({preRollMs}) => Math.max(preRollMs, 0);
const getTrimStartFrames = take =>
  msToFrames(getTrimStartMs(take), take.sampleRate);

/**
 * Repairs the header of a take's capture file, which a crash leaves unfinished.
 *
 * @param {Take} take
 * @returns {Promise<{sourcePath: string, pcmLayout: object} | null>} Null if the
 *   file is absent or the take is too short to keep.
 */
export async function openCapture(fileSystem, take) {
  const sourcePath = toAbsolutePath(fileSystem, getCapturePath(take));
  const minFrameCount =
    getTrimStartFrames(take) + msToFrames(MIN_TAKE_MS, take.sampleRate);
  // A file this small may not even hold its header yet.
  if (
    !(await fileSystem.exists(sourcePath)) ||
    (await fileSystem.getSize(sourcePath)) < minFrameCount * BYTES_PER_SAMPLE
  ) {
    return null;
  }
  const layout = await repairWavHeader(fileSystem, sourcePath);
  const frameCount = Math.min(
    layout.frameCount,
    take.maxFrameCount ?? Infinity,
  );
  return frameCount < minFrameCount
    ? null
    : {sourcePath, pcmLayout: {...layout, frameCount}};
}

/**
 * Copies a capture into its project, and resolves with the track's file and timing
 * fields. The pre-roll is trimmed, not cut, so a pickup note can be brought back.
 */
export async function importCapture(services, take, capture) {
  const fileFields = await importTrack(services, {
    ...capture,
    filePath: getTrackFilePath(take.projectId, take.id),
    sampleRate: take.sampleRate,
  });
  return {
    ...fileFields,
    startOffsetMs: take.startMs - take.preRollMs,
    trimStartMs: getTrimStartMs(take),
  };
}

/** Copies a capture, without its count-in, to `getStagedTakePath`. */
export function stageCapture(services, take, {sourcePath, pcmLayout}) {
  const {fileSystem} = services;
  const skippedFrames = take.hasCountIn ? getTrimStartFrames(take) : 0;
  const keptLayout = {
    ...pcmLayout,
    dataOffset: pcmLayout.dataOffset + skippedFrames * pcmLayout.bytesPerFrame,
    frameCount: pcmLayout.frameCount - skippedFrames,
  };
  return writeAtomically(
    fileSystem,
    getStagedTakePath(fileSystem, take),
    outputPath =>
      decodeAudio(services, {
        sourcePath,
        pcmLayout: keptLayout,
        sampleRate: take.sampleRate,
        outputPath,
      }),
  );
}

export const removeCapture = (fileSystem, take) =>
  fileSystem.remove(toAbsolutePath(fileSystem, getCapturePath(take)));
