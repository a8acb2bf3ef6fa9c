import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  // Labels that do not fit side by side stack, with the confirm button on top.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: {flexGrow: 1, minWidth: '45%', minHeight: 48},
});
