import {View} from 'react-native';
import styles from './style';

/** A bordered, padded surface. Props go to View. */
export default function Card({style, ...viewProps}) {
  return <View style={[styles.card, style]} {...viewProps} />;
}
