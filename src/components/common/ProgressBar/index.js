import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {getProgressProps} from '../../../utils/accessibility';
import styles from './style';

/** @param {{percent: number, label: string}} props */
export default function ProgressBar({percent, label}) {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View {...getProgressProps({label, percent})} style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
