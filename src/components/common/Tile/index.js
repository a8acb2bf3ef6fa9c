import {View} from 'react-native';
import styles from './style';

/** The dark square behind the artwork at the start of a card. */
export default function Tile({children}) {
  return <View style={styles.tile}>{children}</View>;
}
