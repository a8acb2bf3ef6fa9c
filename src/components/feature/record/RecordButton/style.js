import {StyleSheet} from 'react-native';
import {colors, radii, withOpacity} from '../../../../constants/theme';

export default StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.heading,
  },
  glow: {boxShadow: `0 0 40px ${withOpacity(colors.danger, 0.3)}`},
  symbol: {backgroundColor: colors.danger},
});
