/** Peak resident memory of one pool process, rounded up. */
const PROCESS_MEMORY_MIB = 3000;

/** The worker's main process and its ffmpeg children. */
const BASE_MEMORY_MIB = 400;

/**
 * Divides the cores among as many processes as fit the memory budget: separate
 * segments scale better than threads within one segment.
 *
 * @param {{coreCount: number, memoryBudgetMib: number}} limits
 * @returns {{processCount: number, threadCount: number}} Threads per process.
 */
export function planParallelism({coreCount, memoryBudgetMib}) {
  const affordableCount = Math.floor(
    (memoryBudgetMib - BASE_MEMORY_MIB) / PROCESS_MEMORY_MIB,
  );
  const threadCount = Math.ceil(coreCount / Math.max(1, affordableCount));
  return {processCount: Math.ceil(coreCount / threadCount), threadCount};
}
