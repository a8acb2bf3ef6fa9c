import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
