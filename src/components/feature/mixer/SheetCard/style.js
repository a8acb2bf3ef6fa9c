import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {paddingVertical: spacing.xs, backgroundColor: colors.cardOnSheet},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: {flex: 1},
});
