import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {gap: spacing.sm, marginBottom: spacing.md},
  header: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm},
  benefit: {flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.sm},
  benefitText: {flex: 1},
});
