import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

// An icon button is mostly padding, which its neighbors may overlap.
export default StyleSheet.create({
  history: {
    flexDirection: 'row',
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
  },
  undo: {paddingLeft: spacing.lg},
  narrowExport: {marginRight: -spacing.sm},
});
