import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {needsRedraw} from '../../utils/mixer/canvas';
import {getSpanMs, scrollViewport} from '../../utils/mixer/viewport';

/**
 * Holds the visible range twice: `viewport` is a shared value that follows a
 * gesture on every frame, and `plannedViewport` is the React state that the
 * canvas is drawn for, which catches up only when a redraw is needed.
 */
export function useViewport(durationMs) {
  const [plannedViewport, setPlannedViewport] = useState({
    startMs: 0,
    endMs: durationMs,
  });
  const viewport = useSharedValue(plannedViewport);
  const lastPlannedViewport = useSharedValue(plannedViewport);

  const setViewport = useCallback(
    (nextViewport, {isGestureActive} = {}) => {
      'worklet';
      viewport.set(nextViewport);
      if (
        !isGestureActive ||
        needsRedraw(lastPlannedViewport.get(), nextViewport)
      ) {
        lastPlannedViewport.set(nextViewport);
        scheduleOnRN(setPlannedViewport, nextViewport);
      }
    },
    [viewport, lastPlannedViewport],
  );

  // A take that ends after the song changes the duration of the timeline.
  const previousDurationRef = useRef(durationMs);
  useEffect(() => {
    if (previousDurationRef.current === durationMs) {
      return;
    }
    const wasZoomed = getSpanMs(viewport.get()) < previousDurationRef.current;
    previousDurationRef.current = durationMs;
    setViewport(
      wasZoomed
        ? scrollViewport(viewport.get(), 0, durationMs)
        : {startMs: 0, endMs: durationMs},
    );
  }, [durationMs, viewport, setViewport]);

  return {viewport, plannedViewport, setViewport};
}
