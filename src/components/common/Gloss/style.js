import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

export default StyleSheet.create({
  face: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  // Inset under the rim, so that the gradient leaves no fringe outside it.
  clip: {
    position: 'absolute',
    inset: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  rim: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.buttonRim,
    boxShadow: `inset 0 0 10px 1px ${colors.buttonGloss}`,
  },
});
