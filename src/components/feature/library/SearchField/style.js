import {StyleSheet} from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../../constants/theme';

export default StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.gutter,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.translucentBorder,
    backgroundColor: colors.translucentCard,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
