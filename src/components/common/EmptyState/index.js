import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import styles from './style';

/**
 * Fills the free space with an `icon` or `artwork`, an explanation, and
 * `children` as the way forward.
 *
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.iconColor]
 * @param {import('react').ReactNode} [props.artwork]
 * @param {string} props.title
 * @param {string} props.message
 */
export default function EmptyState({
  icon,
  iconColor = colors.accentSoft,
  artwork,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={[styles.artwork, icon && styles.iconCircle]}>
        {icon ? <Icon name={icon} size={40} color={iconColor} /> : artwork}
      </View>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
