import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  // As tall as a FileCard, so that the options below do not jump.
  placeholder: {
    minHeight: 118,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  empty: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.translucentCard,
  },
});
