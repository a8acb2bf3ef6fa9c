import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import AppText from '../../../common/AppText';
import {colors} from '../../../../constants/theme';
import {formatDuration} from '../../../../utils/format';
import {convertTimeToX} from '../../../../utils/mixer/viewport';
import styles from './style';

/** Closer to the end than this, a centered label would run off the screen. */
const MIN_END_DISTANCE = 12;

/** A time centered over its tick. It is not on the canvas, which would stretch it. */
export default function RulerLabel({timeline, timeMs}) {
  const {viewport, width, durationMs, spanMs} = timeline;
  const isNearEnd = ((durationMs - timeMs) / spanMs) * width < MIN_END_DISTANCE;
  const placement = useAnimatedStyle(() => {
    const x = convertTimeToX(timeMs, viewport.get(), width);
    return {
      opacity: x >= 0 && x <= width ? 1 : 0,
      transform: [{translateX: x}],
    };
  });
  return (
    <Animated.View
      style={[
        styles.label,
        timeMs === 0 && styles.firstLabel,
        isNearEnd && styles.lastLabel,
        placement,
      ]}>
      <AppText
        variant="small"
        color={colors.textSecondary}
        isTabular
        maxFontSizeMultiplier={1.15}>
        {formatDuration(timeMs)}
      </AppText>
    </Animated.View>
  );
}
