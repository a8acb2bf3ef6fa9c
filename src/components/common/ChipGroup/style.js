import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    maxWidth: '100%',
    backgroundColor: colors.control,
    borderColor: colors.control,
  },
});
