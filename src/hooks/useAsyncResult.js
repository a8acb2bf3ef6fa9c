import {useEffect, useState} from 'react';

const PENDING = {};

/**
 * Runs `load` whenever its identity changes, and aborts the previous run.
 *
 * @template Value
 * @param {(signal: AbortSignal) => Promise<Value>} load Must be memoized.
 * @returns {{value?: Value, error?: Error}} Empty until the current run settles.
 */
export function useAsyncResult(load) {
  const [result, setResult] = useState(PENDING);

  useEffect(() => {
    const controller = new AbortController();
    function storeOutcome(outcome) {
      if (!controller.signal.aborted) {
        setResult({...outcome, load});
      }
    }
    load(controller.signal).then(
      value => storeOutcome({value}),
      error => storeOutcome({error}),
    );
    return () => controller.abort();
  }, [load]);

  return result.load === load ? result : PENDING;
}
