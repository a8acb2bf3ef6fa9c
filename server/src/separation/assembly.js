import {mkdir, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {analyzeFeatures} from '../analysis/index.js';
import {decodeAudio, resampleAudio} from '../audio/decoder.js';
import {readFloatBlocks} from '../audio/pcm.js';
import {openStemWriter} from '../audio/stemWriter.js';
import {hashFile} from './files.js';
import {quantizeStems} from './quantization.js';
import {MODEL_SAMPLE_RATE} from './segments.js';
import {readJoinedStem, readRangeSummary} from './spanFiles.js';
import {STEM_TYPES_BY_MODE} from './stemTypes.js';

/**
 * Two 16-bit stems sum to at most twice full scale. A float recording that
 * peaks higher is attenuated as a whole instead of being clipped.
 */
const MAX_UNSCALED_PEAK = 2;

/** Yields one estimated stem at `sampleRate`, in blocks of one second. */
function readEstimate(type, {rangeDirectories, sampleRate, signal}) {
  const parts = readJoinedStem(rangeDirectories, type);
  const blocks = readFloatBlocks(parts, MODEL_SAMPLE_RATE);
  if (sampleRate === MODEL_SAMPLE_RATE) {
    return blocks;
  }
  return resampleAudio(blocks, {
    inputRate: MODEL_SAMPLE_RATE,
    outputRate: sampleRate,
    signal,
  });
}

async function readNextBlock(blocks) {
  const {value} = await blocks.next();
  return value ?? new Float32Array(0);
}

/**
 * Yields one second of every stem at a time. The residual is taken from the
 * source at the output rate, so it keeps what the model's rate cannot hold.
 */
async function* readStemBlocks(summaries, request) {
  const peak = Math.max(...summaries.map(summary => summary.mixturePeak));
  const gain = peak > MAX_UNSCALED_PEAK ? 1 / peak : 1;
  const estimates = STEM_TYPES_BY_MODE[request.mode].estimated.map(type =>
    readEstimate(type, request),
  );
  try {
    for await (const source of decodeAudio(request.sourcePath, request)) {
      const blocks = await Promise.all(estimates.map(readNextBlock));
      yield quantizeStems(source, blocks, gain);
    }
  } finally {
    await Promise.all(estimates.map(blocks => blocks.return()));
  }
}

async function encodeStems(stems, stemBlocks, request) {
  const {outputDirectory, sampleRate, signal} = request;
  const writers = [];
  try {
    for (const {fileName, peaksFileName} of stems) {
      const path = join(outputDirectory, fileName);
      const peaksPath = join(outputDirectory, peaksFileName);
      writers.push(await openStemWriter({path, peaksPath, sampleRate, signal}));
    }
    for await (const blocks of stemBlocks) {
      await Promise.all(
        writers.map((writer, index) => writer.write(blocks[index])),
      );
    }
    await Promise.all(writers.map(writer => writer.finish()));
  } finally {
    await Promise.all(writers.map(writer => writer.close()));
  }
}

async function describeStem(stem, directory) {
  const path = join(directory, stem.fileName);
  const {size} = await stat(path);
  return {...stem, sizeBytes: size, sha256: await hashFile(path)};
}

/**
 * Joins a job's separated ranges into one FLAC file and one peaks file per stem.
 *
 * @param {object} request
 * @param {string} request.sourcePath The uploaded file.
 * @param {string[]} request.rangeDirectories In range order.
 * @param {'full' | 'vocals'} request.mode
 * @param {'music' | 'speech'} request.audioType
 * @param {44100 | 48000} request.sampleRate
 * @param {string} request.outputDirectory
 * @param {AbortSignal} [request.signal]
 * @returns {Promise<{
 *   stems: {type: string, fileName: string, peaksFileName: string,
 *     sizeBytes: number, sha256: string}[],
 *   analysis: import('../analysis/index.js').Analysis | null,
 * }>}
 */
export async function assembleStems(request) {
  const {rangeDirectories, mode, audioType, outputDirectory} = request;
  const summaries = await Promise.all(rangeDirectories.map(readRangeSummary));
  const {estimated, residual} = STEM_TYPES_BY_MODE[mode];
  const stems = [...estimated, residual].map(type => ({
    type,
    fileName: `${type}.flac`,
    peaksFileName: `${type}.peaks`,
  }));
  await mkdir(outputDirectory, {recursive: true});
  await encodeStems(stems, readStemBlocks(summaries, request), request);
  return {
    stems: await Promise.all(
      stems.map(stem => describeStem(stem, outputDirectory)),
    ),
    analysis:
      audioType === 'speech'
        ? null
        : analyzeFeatures(summaries.map(summary => summary.features)),
  };
}
