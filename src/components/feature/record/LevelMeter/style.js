import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  meter: {gap: spacing.sm},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
});
