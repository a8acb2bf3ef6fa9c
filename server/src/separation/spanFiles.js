/**
 * A separated segment or range is a directory with one raw PCM file per
 * estimated stem. The residual stem is never stored: it is the mixture minus
 * the estimates.
 */
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {deserialize, serialize} from 'node:v8';
import {joinSpans} from './overlapAdd.js';

const getStemPath = (directory, type) => join(directory, `${type}.f32`);
const getSummaryPath = directory => join(directory, 'summary.v8');

export async function writeStem(directory, type, samples) {
  await mkdir(directory, {recursive: true});
  await writeFile(getStemPath(directory, type), samples);
}

async function* readSpans(directories, type) {
  for (const directory of directories) {
    const bytes = await readFile(getStemPath(directory, type));
    const length = bytes.length / Float32Array.BYTES_PER_ELEMENT;
    yield new Float32Array(bytes.buffer, bytes.byteOffset, length);
  }
}

/** Yields one stem across consecutive span `directories`, crossfaded. */
export function readJoinedStem(directories, type) {
  return joinSpans(readSpans(directories, type));
}

/**
 * @typedef {object} RangeSummary
 * @property {number} mixturePeak
 * @property {import('../analysis/index.js').RangeFeatures} [features] For music.
 */

/** @param {RangeSummary} summary */
export function writeRangeSummary(directory, summary) {
  return writeFile(getSummaryPath(directory), serialize(summary));
}

/** @returns {Promise<RangeSummary>} */
export async function readRangeSummary(directory) {
  return deserialize(await readFile(getSummaryPath(directory)));
}
