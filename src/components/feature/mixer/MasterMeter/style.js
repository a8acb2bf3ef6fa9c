import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export const BAR_HEIGHT = 4;

export default StyleSheet.create({
  meter: {flex: 1, gap: 2, alignSelf: 'stretch', justifyContent: 'center'},
  bar: {height: BAR_HEIGHT, borderRadius: radii.pill, overflow: 'hidden'},
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.track,
  },
  clipLabel: {
    position: 'absolute',
    right: 0,
    paddingLeft: 6,
    backgroundColor: colors.card,
  },
});
