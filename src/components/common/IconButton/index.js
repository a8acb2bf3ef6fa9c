import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

/**
 * An icon in a full-size touch target. Other props go to Touchable.
 *
 * @param {{icon: string, label: string, color?: string, size?: number}} props
 */
export default function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}
