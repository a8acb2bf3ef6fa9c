import {useMemo} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {BAR_PITCH} from '../../components/common/Waveform';
import {planCanvas} from '../../utils/mixer/canvas';
import {followPlayhead, getSpanMs} from '../../utils/mixer/viewport';
import {usePlayhead} from './usePlayhead';
import {useViewport} from './useViewport';

/**
 * @template Value
 * @typedef {import('react-native-reanimated').SharedValue<Value>} SharedValue
 */

/**
 * The time axis that the ruler and the lanes share. Its identity changes only
 * when they must redraw, never because the playhead moved. Worklets destructure
 * it first, so that they copy only the fields they use to the UI thread.
 *
 * @typedef {object} Timeline
 * @property {number} durationMs
 * @property {number} width
 * @property {number} spanMs Duration of the viewport at the last redraw.
 * @property {import('../../utils/mixer/canvas').Canvas} canvas
 * @property {SharedValue<{startMs: number, endMs: number}>} viewport
 * @property {Function} setViewport A worklet; callable from either thread.
 * @property {SharedValue<number>} positionMs
 * @property {SharedValue<?number>} scrubMs Set while the playhead is dragged.
 * @property {(timeMs: number) => void} seekTo JavaScript thread only.
 */

/** @returns {Timeline} */
export function useTimeline({player, isPlaying, durationMs, width}) {
  const playhead = usePlayhead(player, isPlaying);
  const {viewport, plannedViewport, setViewport} = useViewport(durationMs);

  const {positionMs} = playhead;
  useAnimatedReaction(
    () => positionMs.get(),
    (timeMs, previousMs) => {
      const current = viewport.get();
      const next = followPlayhead(
        current,
        previousMs ?? timeMs,
        timeMs,
        durationMs,
      );
      if (next.startMs !== current.startMs) {
        setViewport(next);
      }
    },
  );

  return useMemo(
    () => ({
      ...playhead,
      durationMs,
      width,
      spanMs: getSpanMs(plannedViewport),
      canvas: planCanvas({
        viewport: plannedViewport,
        durationMs,
        width,
        barPitch: BAR_PITCH,
      }),
      viewport,
      setViewport,
    }),
    [playhead, durationMs, width, plannedViewport, viewport, setViewport],
  );
}
