import {planRanges} from '../separation/ranges.js';

// Above every range, so that a job whose ranges are done ends at once.
const ASSEMBLY_PRIORITY = 1;

/**
 * Divides a job into tasks. A range's priority falls with its index, so a new
 * short song overtakes a long recording that has already had its turn.
 */
export function planTasks(durationMs) {
  const ranges = planRanges(durationMs);
  const rangeTasks = ranges.map(range => ({
    kind: 'range',
    range,
    audioMs: Math.ceil(durationMs / ranges.length),
    priority: -range.index,
  }));
  const assemblyTask = {
    kind: 'assembly',
    range: null,
    audioMs: durationMs,
    priority: ASSEMBLY_PRIORITY,
  };
  return [...rangeTasks, assemblyTask];
}
