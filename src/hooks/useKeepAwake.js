import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';

/** Prevents auto-lock while `isActive`, because iOS suspends a locked app. */
export function useKeepAwake(isActive) {
  const {keepAwake} = useServices();
  useEffect(
    () => (isActive ? keepAwake.acquireLock() : undefined),
    [isActive, keepAwake],
  );
}
