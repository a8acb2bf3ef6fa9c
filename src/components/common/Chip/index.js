import {colors, sizes} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

const VERTICAL_SLOP = (sizes.touchTarget - sizes.chip) / 2;
const HIT_SLOP = {top: VERTICAL_SLOP, bottom: VERTICAL_SLOP};

/**
 * A small pill. With `isSelected` it is a switch, unless `role` says otherwise.
 * Other props go to Touchable.
 *
 * @param {{label: string, icon?: string, iconColor?: string, isSelected?: boolean}} props
 */
export default function Chip({
  label,
  icon,
  iconColor,
  isSelected,
  style,
  ...touchableProps
}) {
  // A faded fill would be muddy, so a disabled chip keeps only its border.
  const isFilled = isSelected && !touchableProps.disabled;
  const color = isFilled ? colors.textOnAccent : colors.text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      style={[
        styles.chip,
        style,
        isSelected && styles.selected,
        isFilled && styles.filled,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={17} color={iconColor ?? color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
