import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: sizes.gutter,
  },
  title: {flex: 1},
});
