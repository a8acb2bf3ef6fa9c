import {colors} from '../../../constants/theme';
import Icon from '../Icon';

/** @param {{isSelected: boolean}} props */
export default function RadioMark({isSelected}) {
  return isSelected ? (
    <Icon name="check-circle" color={colors.accent} />
  ) : (
    <Icon name="circle-outline" color={colors.outline} />
  );
}
