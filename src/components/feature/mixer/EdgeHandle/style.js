import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../../../constants/theme';

export const HANDLE_WIDTH = sizes.touchTarget;

export default StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HANDLE_WIDTH,
  },
  highlight: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.translucentBorder,
  },
});
