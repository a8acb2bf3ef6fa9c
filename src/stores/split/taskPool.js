/**
 * Keeps one task running per key. A key that is removed and added again gets a
 * new task, which starts once the aborted one has settled, so two tasks never
 * work on the same files.
 *
 * @param {(key: string, signal: AbortSignal) => Promise<void>} runTask
 * @param {(error: Error) => void} onError Not called for an aborted task.
 * @returns {(keys: string[]) => void} Sets the keys that should be running.
 */
export function createTaskPool(runTask, onError) {
  const controllers = new Map();
  const lastTasks = new Map();

  async function runAfter(previousTask, key, signal) {
    await previousTask;
    try {
      await runTask(key, signal);
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
      }
    }
  }

  return function setRunningKeys(keys) {
    for (const [key, controller] of controllers) {
      if (!keys.includes(key)) {
        controllers.delete(key);
        controller.abort();
      }
    }
    for (const key of keys) {
      if (!controllers.has(key)) {
        const controller = new AbortController();
        controllers.set(key, controller);
        lastTasks.set(
          key,
          runAfter(lastTasks.get(key), key, controller.signal),
        );
      }
    }
  };
}
