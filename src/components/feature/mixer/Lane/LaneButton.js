import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Touchable from '../../../common/Touchable';
import {colors} from '../../../../constants/theme';
import styles from './style';

/**
 * M, S or FX. When active it is filled with `fillColor` or outlined in
 * `outlineColor`. Other props go to Touchable.
 */
export default function LaneButton({
  text,
  fillColor,
  outlineColor,
  ...touchableProps
}) {
  const textColor = fillColor ? colors.textOnAccent : outlineColor;
  return (
    <Touchable style={styles.buttonTarget} {...touchableProps}>
      <View
        style={[
          styles.button,
          fillColor && {backgroundColor: fillColor},
          outlineColor && {borderColor: outlineColor},
        ]}>
        <AppText variant="smallStrong" color={textColor}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
