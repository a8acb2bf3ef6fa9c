import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  spaced: {gap: spacing.xs, paddingBottom: spacing.xs},
});
