// Worker time per unit of audio, until a similar task has been timed.
const DEFAULT_WORK_RATIOS = {range: 0.25, assembly: 0.02};
const SAMPLE_COUNT = 20;

/** Groups durations by powers of two. */
function getLengthClass({audioMs}) {
  return Math.round(Math.log2(Math.max(audioMs, 1)));
}

function sumField(items, key) {
  return items.reduce((sum, item) => sum + item[key], 0);
}

/**
 * Prefers timings of the task's own length. Much shorter ones are never used,
 * because fixed costs dominate them.
 */
function selectSamples(timings, task) {
  const lengthClass = getLengthClass(task);
  const usable = timings.filter(
    timing =>
      timing.kind === task.kind &&
      timing.audioType === task.audioType &&
      timing.audioMs > 0 &&
      getLengthClass(timing) >= lengthClass - 2,
  );
  const similar = usable.filter(
    timing => getLengthClass(timing) === lengthClass,
  );
  return (similar.length > 0 ? similar : usable).slice(0, SAMPLE_COUNT);
}

function computeWorkRatio(timings, task) {
  const samples = selectSamples(timings, task);
  return samples.length > 0
    ? sumField(samples, 'workMs') / sumField(samples, 'audioMs')
    : DEFAULT_WORK_RATIOS[task.kind];
}

/** Returns a function from a task to the worker time that it still needs. */
function createWorkModel(timings) {
  const ratios = new Map();
  return task => {
    const key = `${task.kind} ${task.audioType} ${getLengthClass(task)}`;
    if (!ratios.has(key)) {
      ratios.set(key, computeWorkRatio(timings, task));
    }
    return task.audioMs * ratios.get(key) * (1 - task.progress);
  };
}

function compareQueueOrder(first, second) {
  const isRunning = task => Number(task.state === 'running');
  return (
    isRunning(second) - isRunning(first) || second.priority - first.priority
  );
}

/**
 * Predicts when each job ends if no other arrives: the workers share all work
 * up to the job's last range, and then one of them assembles it.
 *
 * @param {object} snapshot
 * @param {object[]} snapshot.tasks Unfinished tasks, oldest job first.
 * @param {object[]} snapshot.timings Finished tasks, newest first.
 * @param {{workerCount: number, concurrency: number}} snapshot.capacity
 * @returns {Map<string, number>} Remaining milliseconds by job ID.
 */
export function forecastQueue({tasks, timings, capacity}) {
  const estimateWorkMs = createWorkModel(timings);
  const ranges = tasks
    .filter(({kind}) => kind === 'range')
    .sort(compareQueueOrder);
  const lastRanges = new Map(ranges.map(range => [range.jobId, range]));
  const assemblies = tasks.filter(({kind}) => kind === 'assembly');
  const forecast = new Map(
    assemblies.map(task => [task.jobId, estimateWorkMs(task)]),
  );

  let totalWorkMs = 0;
  for (const [index, range] of ranges.entries()) {
    totalWorkMs += estimateWorkMs(range);
    if (range === lastRanges.get(range.jobId)) {
      const busyWorkerCount = Math.min(
        capacity.workerCount,
        Math.ceil((index + 1) / capacity.concurrency),
      );
      const assemblyMs = forecast.get(range.jobId);
      forecast.set(range.jobId, totalWorkMs / busyWorkerCount + assemblyMs);
      totalWorkMs += assemblyMs;
    }
  }
  return forecast;
}
