import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'},
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: {gap: spacing.md, padding: 20},
});
