import {ActivityIndicator} from 'react-native';
import {colors} from '../../../constants/theme';
import AppText from '../AppText';
import Gloss from '../Gloss';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A full-width pill. Other props go to Touchable.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {'primary' | 'secondary' | 'danger'} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  // A faded orange face would be muddy, so a disabled button is an outline.
  const face = touchableProps.disabled ? 'secondary' : variant;
  const color = face === 'secondary' ? colors.text : colors.textOnAccent;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        variant === 'primary' && styles.tall,
        styles[face],
        style,
      ]}
      {...touchableProps}>
      {face === 'primary' && <Gloss />}
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <AppText
        variant={variant === 'primary' ? 'label' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
