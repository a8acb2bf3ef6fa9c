import {createAbortError, throwIfAborted} from './abort';

/** Resolves after `durationMs`, or rejects as soon as `signal` aborts. */
export function waitForDelay(durationMs, signal) {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    function handleAbort() {
      clearTimeout(timer);
      reject(createAbortError());
    }
    signal.addEventListener('abort', handleAbort);
  });
}
