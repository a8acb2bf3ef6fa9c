import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {minWidth: 82},
  value: {minWidth: 76, textAlign: 'right'},
});
