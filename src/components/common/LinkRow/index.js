import {colors} from '../../../constants/theme';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

/**
 * A Row that is a button as a whole. Other props go to Row.
 *
 * @param {{title: string, trailingIcon?: string, onPress: () => void}} props
 */
export default function LinkRow({
  trailingIcon = 'chevron-right',
  onPress,
  ...rowProps
}) {
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}>
      <Row {...rowProps}>
        <Icon name={trailingIcon} size={20} color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}
