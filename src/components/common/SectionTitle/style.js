import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  // Translucent white keeps its contrast on the glow, where grey would not.
  title: {marginTop: spacing.sm, opacity: 0.85},
});
