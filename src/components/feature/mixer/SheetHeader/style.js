import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  reset: {backgroundColor: colors.control, borderColor: colors.control},
  close: {marginHorizontal: -spacing.sm},
});
