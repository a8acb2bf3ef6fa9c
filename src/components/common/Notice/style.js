import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
