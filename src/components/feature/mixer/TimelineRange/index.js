import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {clamp} from '../../../../utils/clamp';
import {convertTimeToX} from '../../../../utils/mixer/viewport';
import styles from './style';

/** Hides the border of an edge outside the viewport, and bounds the view's width. */
const MAX_OVERHANG = 32;

/** A view that spans `range`, a shared TimeRange. Other props go to the view. */
export default function TimelineRange({timeline, range, style, ...viewProps}) {
  const {viewport, width} = timeline;
  const bounds = useAnimatedStyle(() => {
    const getX = timeMs =>
      clamp(
        convertTimeToX(timeMs, viewport.get(), width),
        -MAX_OVERHANG,
        width + MAX_OVERHANG,
      );
    const left = getX(range.get().startMs);
    return {left, width: getX(range.get().endMs) - left};
  });
  return <Animated.View style={[styles.range, style, bounds]} {...viewProps} />;
}
