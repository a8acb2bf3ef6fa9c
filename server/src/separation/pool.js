import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import Tinypool from 'tinypool';

/** A task takes seconds; this leaves room for an overloaded machine. */
const TASK_TIMEOUT_MS = 10 * 60_000;

/**
 * Makes glibc return freed audio buffers to the system. By default each process
 * keeps its largest heap, so a long job would use more memory than a short one.
 */
const ALLOCATOR_SETTINGS = {MALLOC_MMAP_THRESHOLD_: `${1024 * 1024}`};

/**
 * Starts child processes that run the functions exported by `tasksUrl`. They
 * are processes, not threads, because inference is one blocking native call
 * that only a signal can interrupt.
 *
 * @param {{tasksUrl: URL, processCount: number, timeoutMs?: number}} options
 */
export function createPool({
  tasksUrl,
  processCount,
  timeoutMs = TASK_TIMEOUT_MS,
}) {
  const processes = new Tinypool({
    filename: tasksUrl.href,
    runtime: 'child_process',
    env: {...ALLOCATOR_SETTINGS, ...process.env},
    minThreads: processCount,
    maxThreads: processCount,
  });
  // Reports the death of an idle process, which the pool replaces by itself.
  processes.on('error', () => {});
  // Tasks wait here, so that time in the queue does not count as a timeout.
  const queue = new PQueue({concurrency: processCount});

  async function dispatchTask(name, input, signal) {
    const killController = new AbortController();
    try {
      return await pTimeout(
        processes.run(input, {name, signal: killController.signal}),
        {
          milliseconds: timeoutMs,
          message: `Task ${name} exceeded timeoutMs=${timeoutMs}`,
          signal,
        },
      );
    } catch (error) {
      killController.abort();
      // A child's error arrives as a plain object.
      throw error instanceof Error ? error : Object.assign(new Error(), error);
    }
  }

  return {
    /** Aborting `signal` drops a waiting task and kills a running one. */
    runTask: (name, input, {signal, priority = 0} = {}) =>
      queue.add(() => dispatchTask(name, input, signal), {signal, priority}),
    close: () => processes.destroy(),
  };
}
