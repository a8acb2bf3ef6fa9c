import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import AppText from '../AppText';
import styles from './style';

/**
 * A title over a description, taking the free width of a row.
 *
 * @param {{title: string, description?: string, color?: string}} props
 */
export default function RowText({title, description, color}) {
  return (
    <View style={styles.column}>
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" color={colors.textSecondary}>
          {description}
        </AppText>
      )}
    </View>
  );
}
