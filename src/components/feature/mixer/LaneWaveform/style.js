import {StyleSheet} from 'react-native';
import {colors, sizes, withOpacity} from '../../../../constants/theme';
import {BAR_PITCH} from '../../../common/Waveform';
import {PLAYHEAD_OVERHANG} from '../Playhead';

const PLAYHEAD_WIDTH = 2;

export default StyleSheet.create({
  container: {marginHorizontal: sizes.gutter},
  surface: {flex: 1, overflow: 'hidden'},
  // The left border is the playhead; the rest shades the audio not yet played.
  playhead: {
    top: 0,
    bottom: 0,
    left: -PLAYHEAD_WIDTH / 2,
    right: -PLAYHEAD_OVERHANG,
    borderLeftWidth: PLAYHEAD_WIDTH,
    borderColor: colors.text,
  },
  // A take shorter than one bar would otherwise be shaded completely.
  trimmedStart: {marginLeft: -BAR_PITCH},
  trimmedEnd: {marginLeft: BAR_PITCH},
  loop: {backgroundColor: withOpacity(colors.accentSoft, 0.08)},
});
