import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  tall: {minHeight: sizes.button},
  secondary: {borderWidth: 1, borderColor: colors.track},
  danger: {backgroundColor: colors.danger},
  label: {flexShrink: 1},
});
