import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  step: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
