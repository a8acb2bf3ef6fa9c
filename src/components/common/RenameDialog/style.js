import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.lane,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  invalidInput: {borderColor: colors.danger},
  footer: {flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xs},
  error: {flex: 1},
});
