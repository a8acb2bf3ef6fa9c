import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import {colors} from '../../../../constants/theme';
import styles from './style';

/** A group of controls in a sheet, with an optional heading and value. */
export default function SheetCard({icon, title, valueText, children}) {
  return (
    <Card style={styles.card}>
      {title && (
        <View style={styles.heading}>
          <Icon name={icon} size={19} color={colors.accentSoft} />
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {valueText && (
            <AppText variant="label" isTabular>
              {valueText}
            </AppText>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}
