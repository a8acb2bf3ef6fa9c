import {StyleSheet} from 'react-native';
import {radii} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
