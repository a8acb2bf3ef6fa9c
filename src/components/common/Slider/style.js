import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../../constants/theme';

export const THUMB_SIZE = 16;

export default StyleSheet.create({
  slider: {flexGrow: 1, height: sizes.touchTarget, justifyContent: 'center'},
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {position: 'absolute', height: '100%', borderRadius: radii.pill},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
});
