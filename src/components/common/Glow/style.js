import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '52%',
    pointerEvents: 'none',
  },
});
