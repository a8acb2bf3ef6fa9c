import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  menu: {flex: 1, borderRightWidth: 1, borderColor: colors.border},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  links: {gap: spacing.sm, marginTop: spacing.sm, paddingLeft: spacing.xs},
});
