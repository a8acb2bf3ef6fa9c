import {useEffect} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {colors} from '../../../constants/theme';
import {useLayoutWidth} from '../../../hooks/useLayoutWidth';
import {getAdjustableProps} from '../../../utils/accessibility';
import styles, {THUMB_SIZE} from './style';
import {useSliderGesture} from './useSliderGesture';

const PRESSED_THUMB_SCALE = 1.3;

/**
 * A horizontal slider. A double tap restores `defaultValue`.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {number} props.value
 * @param {number} props.defaultValue
 * @param {import('../../../utils/sliderScale').SliderScale} props.scale
 * @param {(value: number) => string} props.formatValue
 * @param {(value: number) => void} [props.onPreview] Runs throughout a drag.
 * @param {(value: number) => void} props.onCommit Runs once per gesture.
 * @param {boolean} [props.isCentered] Fills from the center instead of the left.
 * @param {string} [props.color]
 */
export default function Slider({
  label,
  value,
  defaultValue,
  scale,
  formatValue,
  onPreview,
  onCommit,
  isCentered = false,
  color = colors.accent,
}) {
  const [width, handleLayout] = useLayoutWidth();
  const travel = Math.max(width - THUMB_SIZE, 1);
  const ratio = useSharedValue(scale.toRatio(value));
  useEffect(() => ratio.set(scale.toRatio(value)), [ratio, scale, value]);

  function commitValue(nextValue) {
    ratio.set(scale.toRatio(nextValue));
    onCommit(nextValue);
  }
  const resetValue = () => commitValue(defaultValue);

  const {gesture, isPressed} = useSliderGesture({
    ratio,
    travel,
    onDrag: nextRatio => onPreview?.(scale.toValue(nextRatio)),
    onRelease: nextRatio => commitValue(scale.toValue(nextRatio)),
    onReset: resetValue,
  });

  const originRatio = isCentered ? 0.5 : 0;
  const fillStyle = useAnimatedStyle(() => {
    const originX = originRatio * width;
    const thumbX = THUMB_SIZE / 2 + ratio.get() * travel;
    return {left: Math.min(originX, thumbX), width: Math.abs(thumbX - originX)};
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: ratio.get() * travel},
      {scale: isPressed.get() ? PRESSED_THUMB_SCALE : 1},
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label,
          valueText: formatValue(value),
          ratio: scale.toRatio(value),
          onStep: direction =>
            commitValue(scale.incrementValue(value, direction)),
          onReset: resetValue,
        })}
        onLayout={handleLayout}
        style={styles.slider}>
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, {backgroundColor: color}, fillStyle]}
          />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}
