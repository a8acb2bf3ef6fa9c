import {colors, withOpacity} from '../../../constants/theme';
import Card from '../Card';
import Icon from '../Icon';
import RowText from '../RowText';
import styles from './style';

const BORDER_OPACITY = 0.4;
const TONES = {
  info: {icon: 'information-outline', color: colors.accentSoft},
  success: {icon: 'check-circle', color: colors.success},
  warning: {icon: 'alert-outline', color: colors.warning},
  error: {icon: 'alert-circle-outline', color: colors.danger},
};

/**
 * A message card that says what happened and what to do next.
 *
 * @param {{tone?: keyof TONES, icon?: string, title: string, message?: string}} props
 */
export default function Notice({tone = 'info', icon, title, message}) {
  const {color, icon: toneIcon} = TONES[tone];
  const borderColor = withOpacity(color, BORDER_OPACITY);
  return (
    <Card accessible role="alert" style={[styles.notice, {borderColor}]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <RowText title={title} description={message} />
    </Card>
  );
}
