// A track's peaks file is a header (a four-character format code and the number
// of base peaks) followed by a pyramid of levels, finest first. Each byte of a
// level is the average of LEVEL_FACTOR bytes of the level before it.
import {fromByteArray} from 'base64-js';

import {getFourCc, readBytes, readDataView, setFourCc} from './bytes';
import {getPeaksPath, toAbsolutePath} from './paths';
import {writeAtomically} from './writeAtomically';

export const PEAKS_PER_SECOND = 100;

const FORMAT_CODE = 'PKS1';
const HEADER_BYTES = 8;
const LEVEL_FACTOR = 4;
// With fewer, a bar would show much of its neighbors' audio.
const MIN_PEAKS_PER_BAR = 2;
// A multiple of LEVEL_FACTOR, so that no group of peaks spans two blocks.
const BLOCK_BYTES = 65_536;

/** Converts an amplitude from 0 to 1 to a peak byte. */
export const encodePeak = amplitude =>
  Math.round(255 * Math.sqrt(Math.min(amplitude, 1)));

function getLevels(baseCount) {
  let level = {offset: HEADER_BYTES, count: baseCount, stride: 1};
  const levels = [level];
  while (level.count > 1) {
    level = {
      offset: level.offset + level.count,
      count: Math.ceil(level.count / LEVEL_FACTOR),
      stride: level.stride * LEVEL_FACTOR,
    };
    levels.push(level);
  }
  return levels;
}

/**
 * Takes the root mean square of each `width` peaks, from the fractional index
 * `start`. Their maximum would draw a mastered song as one solid block.
 */
export function reducePeaks(peaks, start, width, count) {
  const averages = new Uint8Array(count);
  for (let group = 0; group < count; group++) {
    const groupStart = start + group * width;
    const first = Math.max(Math.floor(groupStart), 0);
    const end = Math.min(Math.ceil(groupStart + width), peaks.length);
    let squareSum = 0;
    for (let index = first; index < end; index++) {
      squareSum += peaks[index] * peaks[index];
    }
    averages[group] = Math.round(
      Math.sqrt(squareSum / Math.max(end - first, 1)),
    );
  }
  return averages;
}

async function appendCoarserLevel(fileSystem, path, {offset, count}) {
  for (let start = 0; start < count; start += BLOCK_BYTES) {
    const length = Math.min(BLOCK_BYTES, count - start);
    const peaks = await readBytes(fileSystem, path, offset + start, length);
    const groupCount = Math.ceil(length / LEVEL_FACTOR);
    const averages = reducePeaks(peaks, 0, LEVEL_FACTOR, groupCount);
    await fileSystem.appendBase64(path, fromByteArray(averages));
  }
}

function createHeader(baseCount) {
  const header = new DataView(new ArrayBuffer(HEADER_BYTES));
  setFourCc(header, 0, FORMAT_CODE);
  header.setUint32(4, baseCount, true);
  return fromByteArray(new Uint8Array(header.buffer));
}

/**
 * Builds a track's peaks file.
 *
 * @param {string} filePath The track's stored path.
 * @param {string} basePeaksPath The absolute path of a headerless file with
 *   PEAKS_PER_SECOND peak bytes a second. The caller removes it.
 */
export async function writePeaks(fileSystem, filePath, basePeaksPath) {
  const peaksPath = toAbsolutePath(fileSystem, getPeaksPath(filePath));
  const baseCount = await fileSystem.getSize(basePeaksPath);
  await writeAtomically(fileSystem, peaksPath, async path => {
    await fileSystem.writeBase64(path, createHeader(baseCount));
    for (let start = 0; start < baseCount; start += BLOCK_BYTES) {
      const block = await fileSystem.readBase64(
        basePeaksPath,
        start,
        BLOCK_BYTES,
      );
      await fileSystem.appendBase64(path, block);
    }
    for (const level of getLevels(baseCount).slice(0, -1)) {
      await appendCoarserLevel(fileSystem, path, level);
    }
  });
}

/**
 * @typedef {object} PeaksReader
 * @property {(range: {startMs: number, endMs: number, barCount: number}) => Promise<Uint8Array>} readBars
 *   Resolves with `barCount` heights from 0 to 255. Times count from the first
 *   frame of the file, and bars outside the file are 0. One call is one read of
 *   at most about 8 bytes a bar, whatever the duration.
 */

/**
 * @param {string} filePath The track's stored path.
 * @returns {Promise<PeaksReader>} Rejects if the file is missing or corrupt.
 */
export async function openPeaksReader(fileSystem, filePath) {
  const path = toAbsolutePath(fileSystem, getPeaksPath(filePath));
  const header = await readDataView(fileSystem, path, 0, HEADER_BYTES);
  const formatCode = getFourCc(header, 0);
  if (formatCode !== FORMAT_CODE) {
    throw new Error(`Peaks format is ${formatCode}, expected ${FORMAT_CODE}`);
  }
  const levels = getLevels(header.getUint32(4, true));

  async function readBars({startMs, endMs, barCount}) {
    const baseStart = (startMs * PEAKS_PER_SECOND) / 1000;
    const baseEnd = (endMs * PEAKS_PER_SECOND) / 1000;
    const baseWidth = (baseEnd - baseStart) / barCount;
    const {offset, count, stride} =
      levels.findLast(level => baseWidth / level.stride >= MIN_PEAKS_PER_BAR) ??
      levels[0];
    const start = Math.max(Math.floor(baseStart / stride), 0);
    const end = Math.min(Math.ceil(baseEnd / stride), count);
    const length = Math.max(end - start, 0);
    const peaks = await readBytes(fileSystem, path, offset + start, length);
    const firstBarStart = baseStart / stride - start;
    return reducePeaks(peaks, firstBarStart, baseWidth / stride, barCount);
  }

  return {readBars};
}
