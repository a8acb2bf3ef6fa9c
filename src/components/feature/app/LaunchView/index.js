import {View} from 'react-native';
import StemBars from '../../../common/StemBars';
import styles from './style';

/** Continues the native launch screen while the stored state loads. */
export default function LaunchView() {
  return (
    <View accessible aria-label="Opening Takeapart" style={styles.container}>
      <StemBars height={96} />
    </View>
  );
}
