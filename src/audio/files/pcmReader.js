/* global atob, btoa */
import {toAbsolutePath} from './paths';
import {listSegmentPaths} from './trackFiles';
import {readWavHeader} from './wav';

async function readSegments(fileSystem, firstPath) {
  const segments = [];
  let startFrame = 0;
  for (const path of await listSegmentPaths(fileSystem, firstPath)) {
    const layout = await readWavHeader(fileSystem, path);
    if (layout.encoding !== 's16le') {
      throw new Error(`Track encoding is ${layout.encoding}, expected s16le`);
    }
    const endFrame = startFrame + layout.frameCount;
    segments.push({...layout, path, startFrame, endFrame});
    startFrame = endFrame;
  }
  return segments;
}

/** Only a read across a segment boundary pays for decoding. */
function concatenateBase64(parts) {
  return parts.length === 1
    ? parts[0]
    : btoa(parts.map(part => atob(part)).join(''));
}

/**
 * @typedef {object} PcmReader
 * @property {number} sampleRate
 * @property {number} channelCount
 * @property {number} frameCount Over all segments.
 * @property {(startFrame: number, frameCount: number) => Promise<string>} readFrames
 *   Resolves with base64 of interleaved little-endian 16-bit samples. Frames
 *   outside the track are left out, so the result can be shorter or empty.
 */

/**
 * Opens a track for ranged reads. The reader holds no file handle.
 *
 * @param {string} filePath The track's stored path.
 * @returns {Promise<PcmReader>} Rejects if the file is missing or corrupt.
 */
export async function openPcmReader(fileSystem, filePath) {
  const path = toAbsolutePath(fileSystem, filePath);
  const segments = await readSegments(fileSystem, path);
  if (segments.length === 0) {
    throw new Error(`Track file ${filePath} does not exist`);
  }
  const [{sampleRate, channelCount, bytesPerFrame}] = segments;

  async function readFrames(startFrame, frameCount) {
    const parts = [];
    for (const segment of segments) {
      const start = Math.max(startFrame, segment.startFrame);
      const end = Math.min(startFrame + frameCount, segment.endFrame);
      if (start < end) {
        const position =
          segment.dataOffset + (start - segment.startFrame) * bytesPerFrame;
        const length = (end - start) * bytesPerFrame;
        parts.push(await fileSystem.readBase64(segment.path, position, length));
      }
    }
    return concatenateBase64(parts);
  }

  const {endFrame} = segments[segments.length - 1];
  return {sampleRate, channelCount, frameCount: endFrame, readFrames};
}
