import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../../constants/theme';

export default StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: sizes.gutter,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
