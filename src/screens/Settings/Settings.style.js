import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  // Aligned with the row's text, past its icon.
  choices: {marginTop: spacing.sm, marginLeft: spacing.xl + spacing.md},
  rows: {gap: spacing.md},
});
