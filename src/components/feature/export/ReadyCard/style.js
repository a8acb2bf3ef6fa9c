import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export const WAVEFORM_HEIGHT = 40;

export default StyleSheet.create({
  card: {marginBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  waveform: {height: WAVEFORM_HEIGHT, marginTop: spacing.sm},
});
