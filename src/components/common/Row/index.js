import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import Icon from '../Icon';
import RowText from '../RowText';
import styles from './style';

/**
 * An icon, a title and a description, followed by `children` as the control.
 *
 * @param {{icon: string, title: string, description?: string, color?: string}} props
 */
export default function Row({icon, title, description, color, children}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color ?? colors.accentSoft} />
      <RowText title={title} description={description} color={color} />
      {children}
    </View>
  );
}
