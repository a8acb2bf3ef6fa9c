import {Text} from 'react-native';
import {typography} from '../../../constants/theme';
import styles from './style';

// Larger system text sizes would push the Mixer's controls off a small phone.
const MAX_FONT_SIZE_MULTIPLIER = 1.5;

/**
 * Text in one of the theme's styles. Other props go to React Native's Text.
 *
 * @param {object} props
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color]
 * @param {boolean} [props.isCentered]
 * @param {boolean} [props.isTabular] Equal-width digits, for times and levels.
 */
export default function AppText({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[
        typography[variant],
        color && {color},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}
