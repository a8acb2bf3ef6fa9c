import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import styles from './style';

/** @param {{percent: number, label: string}} props */
export default function ProgressBar({percent, label}) {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
