/**
 * Returns a function that runs each task after all earlier ones have settled, and
 * resolves or rejects as that task does.
 */
export function createSerialQueue() {
  let previous = Promise.resolve();
  return function runInOrder(task) {
    const result = previous.then(task);
    previous = result.catch(() => {});
    return result;
  };
}
