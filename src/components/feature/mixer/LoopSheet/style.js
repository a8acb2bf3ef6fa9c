import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
