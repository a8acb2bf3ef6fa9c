import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  playhead: {position: 'absolute', pointerEvents: 'none'},
});
