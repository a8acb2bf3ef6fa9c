import {join} from 'node:path';
import {probeAudio} from '../../src/audio/probe.js';
import {assembleStems} from '../../src/separation/assembly.js';
import {readSeparatorConfig} from '../../src/separation/config.js';
import {planRanges} from '../../src/separation/ranges.js';
import {createSeparator} from '../../src/separation/separator.js';
import {readSamples} from './audio.js';
import {
  createTemporaryDirectory,
  createTemporaryPath,
} from './temporaryDirectory.js';
import {writeTinyModel} from './tinyModel.js';

/** Starts the real pipeline on a tiny model; see `writeTinyModel`. */
export async function createTinySeparator(modelOptions) {
  const directory = createTemporaryDirectory();
  return createSeparator(
    readSeparatorConfig({
      SEPARATION_MODEL_MANIFEST: await writeTinyModel(directory, modelOptions),
      SEPARATION_CORE_COUNT: '1',
    }),
  );
}

/** Returns a request for the only range of `sourcePath`, with `overrides`. */
export function createRangeRequest(sourcePath, overrides) {
  return {
    sourcePath,
    mixturePath: createTemporaryPath('mixture.f32'),
    range: {index: 0, count: 1},
    mode: 'vocals',
    audioType: 'music',
    outputDirectory: createTemporaryDirectory(),
    ...overrides,
  };
}

/**
 * Runs a whole job. Adds `outputDirectory` and the decoded `samples` by stem
 * type to the result of `assembleStems`.
 */
export async function separateFile(separator, sourcePath, options = {}) {
  const request = createRangeRequest(sourcePath, {
    sampleRate: 44100,
    ...options,
  });
  const {durationMs} = await probeAudio(sourcePath);
  const rangeDirectories = [];
  for (const range of options.ranges ?? planRanges(durationMs)) {
    const outputDirectory = createTemporaryDirectory();
    await separator.separateRange({...request, range, outputDirectory});
    rangeDirectories.push(outputDirectory);
  }

  const result = await assembleStems({...request, rangeDirectories});
  const samples = {};
  for (const {type, fileName} of result.stems) {
    samples[type] = await readSamples(join(request.outputDirectory, fileName));
  }
  return {...result, samples, outputDirectory: request.outputDirectory};
}
