import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  side: {flex: 1, alignItems: 'center'},
  armChip: {minWidth: 80},
  quota: {maxWidth: 64},
});
