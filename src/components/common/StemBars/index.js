import {View} from 'react-native';
import {stemColors} from '../../../constants/theme';
import styles from './style';

const LOGO_LEVELS = [0.42, 0.76, 1, 0.64, 0.36];
const BAR_WIDTH_RATIO = 0.14;
const GAP_RATIO = 0.09;

/**
 * Rounded bars in the stem colors. With its defaults it is the app's logo.
 *
 * @param {object} props
 * @param {number} props.height
 * @param {number[]} [props.levels] One bar each, as a fraction of `height`.
 * @param {string[]} [props.barColors]
 */
export default function StemBars({
  height,
  levels = LOGO_LEVELS,
  barColors = Object.values(stemColors),
}) {
  return (
    <View style={[styles.bars, {height, gap: height * GAP_RATIO}]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              width: height * BAR_WIDTH_RATIO,
              height: height * level,
              backgroundColor: barColors[index],
            },
          ]}
        />
      ))}
    </View>
  );
}
