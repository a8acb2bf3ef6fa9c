import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  artwork: {alignSelf: 'center', marginBottom: spacing.lg},
  iconCircle: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: {gap: spacing.sm, marginTop: spacing.lg},
});
