import {StyleSheet} from 'react-native';
import {radii} from '../../../constants/theme';

export default StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'center'},
  bar: {borderRadius: radii.pill},
});
