import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.selectedCard},
});
