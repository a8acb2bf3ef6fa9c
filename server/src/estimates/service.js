import {LRUCache} from 'lru-cache';
import {planTasks} from '../tasks/plan.js';
import {forecastQueue} from './forecast.js';
import {getCapacity, listTimings, listUnfinishedTasks} from './queries.js';

// All polls within this time share one read of the queue.
const SNAPSHOT_LIFETIME_MS = 1000;
const NEW_JOB_ID = 'new';

async function loadSnapshot(database) {
  const snapshot = {
    tasks: await listUnfinishedTasks(database),
    timings: await listTimings(database),
    capacity: await getCapacity(database),
  };
  return {...snapshot, forecast: forecastQueue(snapshot)};
}

function forecastNewJob(snapshot, {durationMs, audioType}) {
  const newTasks = planTasks(durationMs).map(task => ({
    ...task,
    jobId: NEW_JOB_ID,
    audioType,
    state: 'pending',
    progress: 0,
  }));
  const tasks = [...snapshot.tasks, ...newTasks];
  return forecastQueue({...snapshot, tasks}).get(NEW_JOB_ID);
}

export function createEstimator(database) {
  const cache = new LRUCache({
    max: 1,
    ttl: SNAPSHOT_LIFETIME_MS,
    fetchMethod: () => loadSnapshot(database),
  });

  return {
    async estimateNewJobMs(durationMs) {
      const snapshot = await cache.fetch('snapshot');
      return Math.round(
        forecastNewJob(snapshot, {durationMs, audioType: 'music'}),
      );
    },

    async estimateRemainingMs(job) {
      const snapshot = await cache.fetch('snapshot');
      // The job may be newer than the snapshot.
      return Math.round(
        snapshot.forecast.get(job.id) ?? forecastNewJob(snapshot, job),
      );
    },
  };
}
