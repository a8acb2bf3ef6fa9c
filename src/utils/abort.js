// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.

export function createAbortError() {
  const error = new Error('The operation was aborted');
  error.name = 'AbortError';
  return error;
}

/** @param {AbortSignal} [signal] */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}
