import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export const WAVEFORM_HEIGHT = 44;

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs},
  editButton: {marginRight: -spacing.sm},
  waveform: {height: WAVEFORM_HEIGHT},
});
