import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {
    flex: 1,
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
