import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import styles from './style';

/** The glossy orange face of a primary button. Fills its parent as a pill. */
export default function Gloss() {
  const gradientId = useId();
  return (
    <View style={styles.face}>
      <View style={styles.clip}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.buttonTop} />
              <Stop offset="1" stopColor={colors.buttonBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.rim} />
    </View>
  );
}
