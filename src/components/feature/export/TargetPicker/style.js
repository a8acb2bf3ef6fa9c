import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  group: {gap: spacing.sm},
  tracks: {paddingTop: spacing.xs},
});
