/** Maps a task to its files and to a call of the audio processor. */
import {basename, join} from 'node:path';
import {listTasks} from './queries.js';

/**
 * @typedef {object} Processor
 * @property {number} concurrency The number of tasks to run at once.
 * @property {Function} separateRange See separation/separator.js.
 * @property {Function} assembleStems See separation/assembly.js.
 */

/** Each attempt has its own, so a stale worker overwrites no result. */
export function getOutputDirectory(storage, {jobId, kind, range, attempt}) {
  return kind === 'range'
    ? storage.scratch.getPath(jobId, `range-${range.index}-attempt-${attempt}`)
    : storage.stems.getPath(jobId, `attempt-${attempt}`);
}

async function executeAssembly({database, storage}, processor, job, options) {
  const [, ...rangeTasks] = await listTasks(database, job.id);
  const {stems, analysis} = await processor.assembleStems({
    ...options,
    sampleRate: job.sampleRate,
    rangeDirectories: rangeTasks.map(task => getOutputDirectory(storage, task)),
  });
  const directoryName = basename(options.outputDirectory);
  return {
    analysis,
    stems: stems.map(({fileName, peaksFileName, ...stem}) => ({
      ...stem,
      audioPath: join(directoryName, fileName),
      peaksPath: join(directoryName, peaksFileName),
    })),
  };
}

/** @param {Processor} processor */
export function executeTask(
  context,
  processor,
  {job, task, signal, onProgress},
) {
  const {storage} = context;
  const options = {
    sourcePath: storage.uploads.getPath(job.uploadId),
    outputDirectory: getOutputDirectory(storage, task),
    mode: job.mode,
    audioType: job.audioType,
    signal,
  };
  if (task.kind === 'assembly') {
    return executeAssembly(context, processor, job, options);
  }
  return processor.separateRange({
    ...options,
    mixturePath: storage.scratch.getPath(job.id, 'mixture.f32'),
    range: task.range,
    onProgress,
  });
}
