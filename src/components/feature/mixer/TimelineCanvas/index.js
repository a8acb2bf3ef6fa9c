import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getCanvasTransform} from '../../../../utils/mixer/canvas';
import styles from './style';

/**
 * Keeps `children`, which are drawn for `canvas`, aligned with the viewport.
 * `offsetMs` is an optional shared value that is added to the canvas's times.
 */
export default function TimelineCanvas({timeline, canvas, offsetMs, children}) {
  const {viewport, width} = timeline;
  const alignment = useAnimatedStyle(() => ({
    transform: getCanvasTransform(
      canvas,
      offsetMs?.get() ?? 0,
      viewport.get(),
      width,
    ),
  }));
  return (
    <Animated.View style={[styles.canvas, {width: canvas.width}, alignment]}>
      {children}
    </Animated.View>
  );
}
