import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.translucentBorder,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accentSoft},
  filled: {backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
});
