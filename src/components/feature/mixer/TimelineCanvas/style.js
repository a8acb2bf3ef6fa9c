import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  canvas: {position: 'absolute', left: 0, pointerEvents: 'none'},
});
