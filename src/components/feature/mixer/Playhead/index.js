import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {clamp} from '../../../../utils/clamp';
import {convertTimeToX} from '../../../../utils/mixer/viewport';
import styles from './style';

/** How far past an edge the view goes when the playhead is outside the viewport. */
export const PLAYHEAD_OVERHANG = 32;

/**
 * A view whose left edge follows the playhead on the UI thread. With
 * `isHiddenAtStart`, it is transparent while the playhead is at 0.
 */
export default function Playhead({timeline, isHiddenAtStart = false, style}) {
  const {positionMs, viewport, width} = timeline;
  const translation = useAnimatedStyle(() => {
    const x = convertTimeToX(positionMs.get(), viewport.get(), width);
    return {
      opacity: isHiddenAtStart && positionMs.get() === 0 ? 0 : 1,
      transform: [
        {translateX: clamp(x, -PLAYHEAD_OVERHANG, width + PLAYHEAD_OVERHANG)},
      ],
    };
  });
  return <Animated.View style={[styles.playhead, style, translation]} />;
}
