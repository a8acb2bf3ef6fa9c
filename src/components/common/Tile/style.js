import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

export default StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.lane,
  },
});
