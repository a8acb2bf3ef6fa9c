import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  // Takes spare height up to a limit, so that the ring sits in the glow.
  summary: {
    flexGrow: 1,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: {marginTop: spacing.md},
});
