import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export default StyleSheet.create({
  chip: {backgroundColor: colors.translucentCard},
});
