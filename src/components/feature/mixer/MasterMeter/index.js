import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import AppText from '../../../common/AppText';
import {colors} from '../../../../constants/theme';
import {useLayoutWidth} from '../../../../hooks/useLayoutWidth';
import styles, {BAR_HEIGHT} from './style';
import {useMeterLevels} from './useMeterLevels';

/** A fixed gradient, revealed by a cover that slides on the UI thread. */
function MeterBar({meter, channel, isClipping}) {
  const [width, handleLayout] = useLayoutWidth();
  const gradientId = `meter-${channel}`;
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{translateX: meter.get()[channel] * width}],
  }));
  return (
    <View onLayout={handleLayout} style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.6} stopColor={colors.success} />
            <Stop offset={0.9} stopColor={colors.warning} />
          </LinearGradient>
        </Defs>
        {/* Inset, so that no antialiased edge shows around the cover. */}
        <Rect
          x={1}
          width={Math.max(width - 2, 0)}
          rx={BAR_HEIGHT / 2}
          height={BAR_HEIGHT}
          fill={isClipping ? colors.danger : `url(#${gradientId})`}
        />
      </Svg>
      <Animated.View style={[styles.cover, coverStyle]} />
    </View>
  );
}

/** Left and right peaks before the limiter. Both turn red while it is limiting. */
export default function MasterMeter({player, isPlaying}) {
  const {meter, isClipping} = useMeterLevels(player, isPlaying);
  return (
    <View
      accessible
      role="img"
      aria-label={isClipping ? 'Master level, too loud' : 'Master level'}
      style={styles.meter}>
      <MeterBar meter={meter} channel="left" isClipping={isClipping} />
      <MeterBar meter={meter} channel="right" isClipping={isClipping} />
      {isClipping && (
        <AppText
          variant="smallStrong"
          color={colors.danger}
          maxFontSizeMultiplier={1}
          style={styles.clipLabel}>
          CLIP
        </AppText>
      )}
    </View>
  );
}
