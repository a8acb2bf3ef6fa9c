import {rm} from 'node:fs/promises';
import {extractRangeFeatures} from '../../analysis/index.js';
import {addArrays, subtractArrays} from '../../analysis/statistics.js';
import {
  collectBlocks,
  deinterleave,
  interleave,
  measurePeak,
} from '../../audio/pcm.js';
import {extractGuitar} from '../guitar/index.js';
import {readMixture} from '../mixture.js';
import {readJoinedStem, writeRangeSummary, writeStem} from '../spanFiles.js';
import {isolateSpeech} from '../speech/index.js';
import {STEM_TYPES_BY_MODE} from '../stemTypes.js';
import {loadModel} from './separateSegment.js';

function computeOther({mixture, vocals, drums, bass}) {
  return mixture.map((channel, index) =>
    subtractArrays(
      channel,
      addArrays([vocals[index], drums[index], bass[index]]),
    ),
  );
}

async function refineMusic(signals, {span, mode}) {
  const stems = {...signals, other: computeOther(signals)};
  const features = extractRangeFeatures({stems, startFrame: span.startFrame});
  if (mode === 'full') {
    // A model's own guitar stem takes precedence.
    stems.guitar ??= await extractGuitar(stems);
  }
  return {stems, features};
}

async function refineSpeech(signals) {
  return {stems: {vocals: await isolateSpeech(signals)}};
}

/** Returns left and right channels of the mixture and of the model's stems. */
async function readSignals({mixturePath, span, segmentDirectories, types}) {
  const signals = {mixture: deinterleave(await readMixture(mixturePath, span))};
  for (const type of types) {
    const parts = readJoinedStem(segmentDirectories, type);
    signals[type] = deinterleave(await collectBlocks(parts));
  }
  return signals;
}

/**
 * Joins a range's segments, runs the stages that need a long context, and
 * replaces the segments with the range's stems and summary.
 */
export async function finishRange(request) {
  const {segmentDirectories, mode, audioType, outputDirectory} = request;
  // A process's first session fixes its denormal mode, so HTDemucs loads first.
  await loadModel(request.sessionOptions);
  const signals = await readSignals(request);
  const refineStems = audioType === 'speech' ? refineSpeech : refineMusic;
  const {stems, features} = await refineStems(signals, request);
  for (const type of STEM_TYPES_BY_MODE[mode].estimated) {
    await writeStem(outputDirectory, type, interleave(stems[type]));
  }
  const mixturePeak = Math.max(...signals.mixture.map(measurePeak));
  await writeRangeSummary(outputDirectory, {mixturePeak, features});
  for (const directory of segmentDirectories) {
    await rm(directory, {recursive: true});
  }
}
