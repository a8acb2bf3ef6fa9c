import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
