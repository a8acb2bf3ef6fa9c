import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export default StyleSheet.create({
  ring: {borderRadius: radii.pill, backgroundColor: colors.translucentCard},
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
