import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

const THUMB_SIZE = 24;
const TRACK_PADDING = 2;
export const THUMB_TRAVEL = 20;

export default StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.accentStrong},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
});
