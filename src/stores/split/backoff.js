import {isTransientError} from '../../api/client';
import {throwIfAborted} from '../../utils/abort';
import {waitForDelay} from '../../utils/delay';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
// Jitter keeps phones from returning all at once after a server restart.
const MAX_JITTER_RATIO = 0.25;

function getBackoffMs(error, failureCount) {
  const exponentialMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  const backoffMs = Math.max(exponentialMs, error.retryAfterMs ?? 0);
  return backoffMs * (1 + Math.random() * MAX_JITTER_RATIO);
}

/**
 * Repeats `operation` until it succeeds, `shouldRetry` refuses, or `signal`
 * aborts. Never repeats it sooner than a Retry-After header allows.
 *
 * @template Result
 * @param {() => Promise<Result>} operation
 * @param {object} options
 * @param {AbortSignal} options.signal
 * @param {(error: Error, failureCount: number) => boolean} [options.shouldRetry]
 * @param {(isRetrying: boolean) => void} [options.onRetryingChange]
 * @returns {Promise<Result>}
 */
export async function retryWithBackoff(
  operation,
  {signal, shouldRetry = isTransientError, onRetryingChange},
) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const result = await operation();
      onRetryingChange?.(false);
      return result;
    } catch (error) {
      throwIfAborted(signal);
      if (!shouldRetry(error, attemptCount)) {
        throw error;
      }
      onRetryingChange?.(true);
      await waitForDelay(getBackoffMs(error, attemptCount), signal);
    }
  }
}
