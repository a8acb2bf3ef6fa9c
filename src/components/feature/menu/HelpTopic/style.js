import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {padding: 0},
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  answer: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});
