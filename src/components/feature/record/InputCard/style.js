import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  // The waveform takes the height that notices and options leave free.
  card: {flexGrow: 1, maxHeight: 260, gap: spacing.sm},
  waveform: {flexGrow: 1, minHeight: 36, justifyContent: 'center'},
});
