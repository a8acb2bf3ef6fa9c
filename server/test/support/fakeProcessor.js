import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {computeSha256} from './apiClient.js';

const MAX_TIMER_MS = 2 ** 31 - 1;

export const FAKE_ANALYSIS = {
  bpm: 120.5,
  beatTimesMs: [0, 498],
  key: {tonic: 9, scale: 'minor'},
};

async function writeStem(outputDirectory, type) {
  const bytes = Buffer.from(`${type} audio`);
  const fileName = `${type}.flac`;
  const peaksFileName = `${type}.peaks`;
  await writeFile(join(outputDirectory, fileName), bytes);
  await writeFile(join(outputDirectory, peaksFileName), `${type} peaks`);
  const sha256 = computeSha256(bytes);
  return {type, fileName, peaksFileName, sizeBytes: bytes.length, sha256};
}

/**
 * Writes text in place of audio, at once.
 *
 * @type {import('../../src/tasks/execution.js').Processor}
 */
export const fakeProcessor = {
  concurrency: 1,

  async separateRange({outputDirectory}) {
    await mkdir(outputDirectory, {recursive: true});
  },

  async assembleStems({outputDirectory}) {
    await mkdir(outputDirectory, {recursive: true});
    const stems = [
      await writeStem(outputDirectory, 'vocals'),
      await writeStem(outputDirectory, 'instrumental'),
    ];
    return {stems, analysis: FAKE_ANALYSIS};
  },
};

/** A `separateRange` that reports half of the range and never finishes. */
export async function runUntilAborted({signal, onProgress, outputDirectory}) {
  await mkdir(outputDirectory, {recursive: true});
  onProgress(0.5);
  await sleep(MAX_TIMER_MS, undefined, {signal});
}
