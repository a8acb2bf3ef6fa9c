import {rm} from 'node:fs/promises';
import {concatenateSamples, measurePeak} from '../../audio/pcm.js';
import {readMixture} from '../mixture.js';
import {readJoinedStem, writeRangeSummary, writeStems} from '../spanFiles.js';

async function joinSegments(segmentDirectories, types) {
  const stems = {};
  for (const type of types) {
    const parts = [];
    for await (const part of readJoinedStem(segmentDirectories, type)) {
      parts.push(part);
    }
    stems[type] = concatenateSamples(parts);
  }
  return stems;
}

/** Replaces a range's separated segments with its stems and summary. */
export async function finishRange({
  mixturePath,
  span,
  segmentDirectories,
  types,
  outputDirectory,
}) {
  const mixture = await readMixture(mixturePath, span);
  const stems = await joinSegments(segmentDirectories, types);
  await writeStems(outputDirectory, stems);
  await writeRangeSummary(outputDirectory, {
    estimatedTypes: types,
    mixturePeak: measurePeak(mixture),
  });
  for (const directory of segmentDirectories) {
    await rm(directory, {recursive: true});
  }
}
