import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

// An icon button is mostly padding, so it needs no gap beside it.
export default StyleSheet.create({
  historyButton: {marginLeft: -spacing.xs},
  narrowExport: {marginLeft: -spacing.xs, marginRight: -spacing.sm},
});
