import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

const GRIP_WIDTH = 5;

export default StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: -GRIP_WIDTH,
    borderWidth: 1,
    borderLeftWidth: GRIP_WIDTH,
    borderRightWidth: GRIP_WIDTH,
    borderRadius: GRIP_WIDTH,
    borderColor: colors.accent,
  },
});
