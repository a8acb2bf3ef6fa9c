import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {getAdjustableProps} from '../../../../utils/accessibility';
import {clamp} from '../../../../utils/clamp';
import {formatExactPosition} from '../../../../utils/mixer/format';
import {convertTimeToX} from '../../../../utils/mixer/viewport';
import {createEditPan} from '../timelineGestures';
import styles, {HANDLE_WIDTH} from './style';

/** Leaves the middle third of a narrow range free, so its handles never overlap. */
const MAX_REACH_RATIO = 1 / 3;

/**
 * The touch target of one edge of a range; the range draws the visible grip.
 *
 * @param {object} props
 * @param {object} props.range A shared TimeRange.
 * @param {'startMs' | 'endMs'} props.edge
 * @param {number} props.timeMs The stored time of the edge, for screen readers.
 * @param {(deltaMs: number) => void} props.onDrag A worklet.
 * @param {(deltaMs: number) => void} props.onRelease
 * @param {(direction: 1 | -1) => void} props.onStep
 */
export default function EdgeHandle({
  timeline,
  range,
  edge,
  label,
  timeMs,
  onDrag,
  onRelease,
  onStep,
}) {
  const {viewport, width, durationMs} = timeline;
  const isPressed = useSharedValue(false);

  const pan = createEditPan(timeline, onDrag, onRelease)
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
    })
    .onFinalize(() => {
      'worklet';
      isPressed.set(false);
    });

  const placement = useAnimatedStyle(() => {
    const left = convertTimeToX(range.get().startMs, viewport.get(), width);
    const right = convertTimeToX(range.get().endMs, viewport.get(), width);
    const reach = Math.min(HANDLE_WIDTH / 2, (right - left) * MAX_REACH_RATIO);
    const x = edge === 'startMs' ? left + reach - HANDLE_WIDTH : right - reach;
    return {
      transform: [
        {translateX: clamp(x, -2 * HANDLE_WIDTH, width + HANDLE_WIDTH)},
      ],
    };
  });
  const highlight = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        {...getAdjustableProps({
          label,
          valueText: formatExactPosition(timeMs),
          ratio: clamp(timeMs / durationMs, 0, 1),
          onStep,
        })}
        style={[styles.handle, placement]}>
        <Animated.View style={[styles.highlight, highlight]} />
      </Animated.View>
    </GestureDetector>
  );
}
