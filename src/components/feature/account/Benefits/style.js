import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {gap: spacing.sm, marginBottom: spacing.md},
  header: {alignItems: 'center', gap: spacing.md, marginBottom: spacing.md},
  benefit: {flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.sm},
  benefitText: {flex: 1},
});
