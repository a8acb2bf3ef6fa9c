import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: {gap: spacing.sm, paddingHorizontal: sizes.gutter},
});
