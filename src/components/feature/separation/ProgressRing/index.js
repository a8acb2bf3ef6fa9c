import {View} from 'react-native';
import {Circle} from 'react-native-progress';
import {colors} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {getProgressProps} from '../../../../utils/accessibility';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import StemBars from '../../../common/StemBars';
import styles from './style';

const REGULAR_METRICS = {
  size: 226,
  thickness: 10,
  symbolSize: 58,
  textVariant: 'numeral',
};
const COMPACT_METRICS = {
  size: 132,
  thickness: 7,
  symbolSize: 34,
  textVariant: 'display',
};

/**
 * @param {object} props
 * @param {number} props.percent
 * @param {string} props.label Read by screen readers.
 * @param {string} [props.icon] Replaces the logo.
 * @param {boolean} [props.isPaused]
 */
export default function ProgressRing({percent, label, icon, isPaused}) {
  const {size, thickness, symbolSize, textVariant} = useIsShortScreen()
    ? COMPACT_METRICS
    : REGULAR_METRICS;
  // A step that is waiting to start has no figure to show.
  const showsPercent = !icon || percent > 0;

  return (
    <View {...getProgressProps({label, percent})} style={styles.ring}>
      <Circle
        progress={percent / 100}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap="round"
        color={isPaused ? colors.textSecondary : colors.accent}
        unfilledColor={colors.translucentBorder}
      />
      <View style={styles.center}>
        {icon ? (
          <Icon name={icon} size={symbolSize} color={colors.accentSoft} />
        ) : (
          <StemBars height={symbolSize} />
        )}
        {showsPercent && (
          <AppText variant={textVariant} maxFontSizeMultiplier={1.15} isTabular>
            {percent}%
          </AppText>
        )}
      </View>
    </View>
  );
}
