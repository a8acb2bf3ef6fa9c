import {useEffect} from 'react';

/** Calls `onFrame(elapsedMs)` on the JavaScript thread on every frame while `isActive`. */
export function useAnimationFrames(isActive, onFrame) {
  useEffect(() => {
    if (!isActive) {
      return;
    }
    let previousTimeMs;
    let frameId = requestAnimationFrame(function runFrame(timeMs) {
      frameId = requestAnimationFrame(runFrame);
      onFrame(timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive, onFrame]);
}
