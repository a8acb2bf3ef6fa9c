import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  lanes: {alignItems: 'center', gap: spacing.xs},
});
