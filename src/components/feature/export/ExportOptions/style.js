import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {gap: spacing.md, marginTop: spacing.sm},
});
