import {setMaxListeners} from 'node:events';
import {join} from 'node:path';
import {prepareMixture} from './mixture.js';
import {prepareModel} from './model/cache.js';
import {loadManifest} from './model/manifest.js';
import {planParallelism} from './parallelism.js';
import {createPool} from './pool.js';
import {planRangeSegments, SEGMENTS_PER_RANGE} from './ranges.js';
import {mergeSpans} from './segments.js';
import {STEM_TYPES_BY_MODE} from './stemTypes.js';

const TASKS_URL = new URL('./tasks/index.js', import.meta.url);

/** Finishing a range first lets the caller start another before cores idle. */
const FINISH_PRIORITY = 1;

/** The segments' share of a range's processing time; finishing takes the rest. */
const SEGMENT_PROGRESS_SHARES = {music: 0.9, speech: 0.6};

/**
 * @typedef {object} RangeRequest
 * @property {string} sourcePath The uploaded file.
 * @property {string} mixturePath A scratch file shared by the job's ranges.
 * @property {import('./ranges.js').Range} range
 * @property {'full' | 'vocals'} mode
 * @property {'music' | 'speech'} audioType
 * @property {string} outputDirectory Receives the input of `assembleStems`.
 * @property {AbortSignal} [signal]
 * @property {(fraction: number) => void} [onProgress]
 */

/** Runs one task per input. The first failure stops the remaining tasks. */
async function separateSegments(pool, inputs, {signal, onProgress}) {
  const failureController = new AbortController();
  const stopSignal = AbortSignal.any(
    [failureController.signal, signal].filter(Boolean),
  );
  setMaxListeners(Infinity, stopSignal);
  let completedCount = 0;
  const tasks = inputs.map(async input => {
    await pool.runTask('separateSegment', input, {signal: stopSignal});
    completedCount += 1;
    onProgress(completedCount / inputs.length);
  });
  await Promise.all(tasks).finally(() => failureController.abort());
}

/** @param {RangeRequest} request */
async function separateRange(pool, model, request) {
  const {mixturePath, range, mode, audioType, outputDirectory, signal} =
    request;
  const segments = planRangeSegments(range, await prepareMixture(request));
  // The analysis needs the drums and the bass in either mode.
  const types = STEM_TYPES_BY_MODE.full.estimated.filter(type =>
    model.manifest.stems.includes(type),
  );
  const inputs = segments.map((segment, index) => ({
    ...model,
    mixturePath,
    segment,
    types,
    outputDirectory: join(outputDirectory, `segment-${index}`),
  }));
  await separateSegments(pool, inputs, {
    signal,
    onProgress: fraction =>
      request.onProgress?.(fraction * SEGMENT_PROGRESS_SHARES[audioType]),
  });
  await pool.runTask(
    'finishRange',
    {
      ...model,
      mixturePath,
      span: mergeSpans(segments),
      segmentDirectories: inputs.map(input => input.outputDirectory),
      types,
      mode,
      audioType,
      outputDirectory,
    },
    {signal, priority: FINISH_PRIORITY},
  );
}

/**
 * Starts the inference processes and loads the model into each.
 *
 * @param {ReturnType<import('./config.js').readSeparatorConfig>} config
 * @returns {Promise<{
 *   rangeConcurrency: number,
 *   separateRange: (request: RangeRequest) => Promise<void>,
 *   close: () => Promise<void>,
 * }>} Running `rangeConcurrency` ranges at once keeps every core busy.
 */
export async function createSeparator(config) {
  const manifest = await loadManifest(config.manifestPath);
  const {path, isOptimized} = await prepareModel(manifest, config);
  const {processCount, threadCount} = planParallelism({...config, isOptimized});
  const sessionOptions = {
    path,
    threadCount,
    executionProvider: config.executionProvider,
  };
  const pool = createPool({tasksUrl: TASKS_URL, processCount});
  try {
    await Promise.all(
      Array.from({length: processCount}, () =>
        pool.runTask('loadModel', sessionOptions),
      ),
    );
  } catch (error) {
    await pool.close();
    throw error;
  }
  return {
    rangeConcurrency: Math.ceil(processCount / SEGMENTS_PER_RANGE) + 1,
    separateRange: request =>
      separateRange(pool, {manifest, sessionOptions}, request),
    close: pool.close,
  };
}
