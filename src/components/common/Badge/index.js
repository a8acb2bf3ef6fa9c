import {View} from 'react-native';
import {withOpacity} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import styles from './style';

const TINT_OPACITY = 0.14;

/** @param {{label: string, color: string, icon?: string}} props */
export default function Badge({label, color, icon}) {
  const backgroundColor = withOpacity(color, TINT_OPACITY);
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}
