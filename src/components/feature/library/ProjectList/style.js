import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  list: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
  },
  noMatch: {marginTop: spacing.xl},
  // Lets the last card scroll clear of the Import button.
  buttonClearance: {height: 88},
  importButton: {position: 'absolute', right: sizes.gutter, bottom: spacing.lg},
});
