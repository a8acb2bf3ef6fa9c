import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import styles from './style';

/** The warm diagonal light behind the top half of a screen. */
export default function Glow() {
  const colorId = useId();
  const fadeId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={colorId} x1="0" y1="0.3" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.glowStart} stopOpacity={0.4} />
            <Stop offset="0.55" stopColor={colors.glowEnd} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.glowEnd} stopOpacity={0.14} />
          </LinearGradient>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop
              offset="0.7"
              stopColor={colors.background}
              stopOpacity={0.85}
            />
            <Stop offset="0.98" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="98%" fill={`url(#${colorId})`} />
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
