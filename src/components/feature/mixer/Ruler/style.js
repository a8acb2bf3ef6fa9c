import {StyleSheet} from 'react-native';
import {colors, radii, sizes, withOpacity} from '../../../../constants/theme';

const LABEL_WIDTH = 72;
const BAND_HEIGHT = 18;
const BAND_BOTTOM = 5;
const KNOB_SIZE = 12;

export default StyleSheet.create({
  ruler: {overflow: 'hidden', paddingHorizontal: sizes.gutter},
  scale: {height: sizes.touchTarget},
  surface: {flex: 1},
  label: {
    position: 'absolute',
    top: 3,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  firstLabel: {left: 0, alignItems: 'flex-start'},
  lastLabel: {left: -LABEL_WIDTH, alignItems: 'flex-end'},
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: BAND_BOTTOM,
    height: BAND_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  loop: {
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderRadius: 5,
    borderColor: colors.accentSoft,
    backgroundColor: withOpacity(colors.accentSoft, 0.2),
  },
  knob: {
    left: -KNOB_SIZE / 2,
    bottom: BAND_BOTTOM + (BAND_HEIGHT - KNOB_SIZE) / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
