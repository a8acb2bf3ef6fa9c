import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  restore: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  plans: {gap: spacing.sm},
  loading: {
    minHeight: 148,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
