import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Row from '../Row';
import Touchable from '../Touchable';
import styles, {THUMB_TRAVEL} from './style';

const THUMB_TIMING = {duration: 150};

/**
 * A Row that is a switch as a whole, so that its full width is the target.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function SwitchRow({value, onChange, disabled, ...rowProps}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING)},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <Row {...rowProps}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}
