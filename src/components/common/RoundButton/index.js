import {colors} from '../../../constants/theme';
import Gloss from '../Gloss';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A screen's main action as a glossy circle. Other props go to Touchable.
 *
 * @param {{icon: string, label: string}} props
 */
export default function RoundButton({icon, label, style, ...touchableProps}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}>
      <Gloss />
      <Icon name={icon} size={32} color={colors.textOnAccent} />
    </Touchable>
  );
}
