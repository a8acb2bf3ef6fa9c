import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {textDecorationLine: 'underline'},
});
