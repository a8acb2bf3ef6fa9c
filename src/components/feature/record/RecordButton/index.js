import {ActivityIndicator} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radii} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import Touchable from '../../../common/Touchable';
import styles from './style';

const DIAMETER = 96;
const SHORT_SCREEN_DIAMETER = 68;
const DOT_RATIO = 0.8;
const SQUARE_RATIO = 0.38;
const MORPH_TIMING = {duration: 160};

/** A ring around a red dot, which becomes a square while `isRecording`. */
export default function RecordButton({isRecording, isSaving, onPress}) {
  const diameter = useIsShortScreen() ? SHORT_SCREEN_DIAMETER : DIAMETER;
  const size = diameter * (isRecording ? SQUARE_RATIO : DOT_RATIO);
  const radius = isRecording ? radii.control : size / 2;
  const symbolStyle = useAnimatedStyle(() => ({
    width: withTiming(size, MORPH_TIMING),
    height: withTiming(size, MORPH_TIMING),
    borderRadius: withTiming(radius, MORPH_TIMING),
  }));

  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      aria-busy={isSaving}
      onPress={onPress}
      style={[
        styles.ring,
        {width: diameter, height: diameter},
        isRecording && styles.glow,
      ]}>
      {isSaving ? (
        <ActivityIndicator color={colors.heading} />
      ) : (
        <Animated.View style={[styles.symbol, symbolStyle]} />
      )}
    </Touchable>
  );
}
