import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  range: {position: 'absolute', top: 0, bottom: 0},
});
