import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  practice: {marginLeft: 'auto'},
  altered: {borderColor: colors.accent, backgroundColor: colors.selectedCard},
});
