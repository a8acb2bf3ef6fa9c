import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Glow from '../Glow';
import styles from './style';

/**
 * The root of a screen: background, glow and safe-area padding.
 *
 * @param {object} props
 * @param {boolean} [props.hasGlow]
 * @param {boolean} [props.hasBottomInset] False when the content reaches under
 *   the home bar and pads itself.
 */
export default function Screen({
  hasGlow = true,
  hasBottomInset = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View style={styles.screen}>
      {hasGlow && <Glow />}
      <View style={[styles.content, padding]}>{children}</View>
    </View>
  );
}
