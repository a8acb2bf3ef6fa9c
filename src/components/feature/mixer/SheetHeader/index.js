import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import Icon from '../../../common/Icon';
import IconButton from '../../../common/IconButton';
import {colors} from '../../../../constants/theme';
import styles from './style';

/** A sheet's icon and title, a Reset button if `onReset` is given, and a close button. */
export default function SheetHeader({
  icon,
  color = colors.accentSoft,
  title,
  onReset,
  onClose,
}) {
  return (
    <View style={styles.header}>
      <Icon name={icon} color={color} />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {onReset && <Chip label="Reset" onPress={onReset} style={styles.reset} />}
      <IconButton
        icon="close"
        label="Close"
        size={22}
        color={colors.textSecondary}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}
