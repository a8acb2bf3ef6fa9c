import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.md,
  },
  loop: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  loopText: {flexShrink: 1},
});
