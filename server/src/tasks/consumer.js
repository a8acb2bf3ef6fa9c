import {randomUUID} from 'node:crypto';
import {upsertWorker} from '../estimates/queries.js';
import {startLoop} from '../lifecycle.js';
import {createTaskRunner} from './runner.js';

// Only an idle worker waits: a busy one claims its next task immediately.
const IDLE_POLL_INTERVAL_MS = 200;

/** Lets the estimate count this worker for as long as it runs. */
function startRegistration({config, database, logger}, concurrency) {
  const worker = {id: randomUUID(), concurrency};
  const intervalMs = config.leaseDurationMs / 3;
  return startLoop({name: 'registration', intervalMs, logger}, () =>
    upsertWorker(database, worker, config.leaseDurationMs),
  );
}

/**
 * Runs queued tasks. `stop` hands the running ones back to the queue.
 *
 * @param {import('../context.js').Context} context
 * @param {import('./execution.js').Processor} processor
 */
export function startConsumer(context, processor) {
  const {logger} = context;
  const {drainQueue} = createTaskRunner(context, processor);
  const taskLoops = Array.from({length: processor.concurrency}, () =>
    startLoop(
      {name: 'tasks', intervalMs: IDLE_POLL_INTERVAL_MS, logger},
      drainQueue,
    ),
  );
  const loops = [
    ...taskLoops,
    startRegistration(context, processor.concurrency),
  ];
  return {stop: () => Promise.all(loops.map(loop => loop.stop()))};
}
