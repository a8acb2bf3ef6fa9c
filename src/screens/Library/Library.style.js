import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../constants/theme';

export default StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: sizes.gutter,
  },
  title: {marginHorizontal: sizes.gutter, marginTop: spacing.xs},
});
