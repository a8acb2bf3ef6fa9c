import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../constants/theme';

const column = {
  gap: spacing.sm,
  paddingHorizontal: sizes.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.md,
};

export default StyleSheet.create({
  content: {...column, flexGrow: 1},
  footer: column,
});
