/** Peak private memory of one pool process. */
const OPTIMIZED_PROCESS_MIB = 1150;
const UNOPTIMIZED_PROCESS_MIB = 3700;

/** The worker's main process and its ffmpeg children. */
const BASE_MEMORY_MIB = 400;

/**
 * Divides the cores among as many processes as fit the memory budget: separate
 * segments scale better than threads within one segment.
 *
 * @param {{coreCount: number, memoryBudgetMib: number, isOptimized: boolean}} limits
 * @returns {{processCount: number, threadCount: number}} Threads per process.
 */
export function planParallelism({coreCount, memoryBudgetMib, isOptimized}) {
  const processMib = isOptimized
    ? OPTIMIZED_PROCESS_MIB
    : UNOPTIMIZED_PROCESS_MIB;
  const affordableCount = Math.floor(
    (memoryBudgetMib - BASE_MEMORY_MIB) / processMib,
  );
  const threadCount = Math.ceil(coreCount / Math.max(1, affordableCount));
  return {processCount: Math.ceil(coreCount / threadCount), threadCount};
}
