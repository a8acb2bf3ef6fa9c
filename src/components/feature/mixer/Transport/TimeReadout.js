import {useState} from 'react';
import {View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import AppText from '../../../common/AppText';
import {colors} from '../../../../constants/theme';
import {getAdjustableProps} from '../../../../utils/accessibility';
import {clamp} from '../../../../utils/clamp';
import {formatDuration} from '../../../../utils/format';
import {formatPosition} from '../../../../utils/mixer/format';
import styles, {MAX_FONT_SCALE} from './style';

const RESOLUTION_MS = 100;
/** A screen reader's step is this fraction of the viewport, so zooming refines it. */
const STEP_RATIO = 1 / 40;
const TEXT_PROPS = {isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE};

/** The playhead's time. It is the only view that re-renders during playback. */
export default function TimeReadout({timeline}) {
  const {positionMs, durationMs, spanMs, seekTo} = timeline;
  const [timeMs, setTimeMs] = useState(0);

  useAnimatedReaction(
    () => Math.floor(positionMs.get() / RESOLUTION_MS) * RESOLUTION_MS,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) {
        scheduleOnRN(setTimeMs, currentMs);
      }
    },
  );

  function stepPlayhead(direction) {
    seekTo(
      clamp(positionMs.get() + direction * STEP_RATIO * spanMs, 0, durationMs),
    );
  }

  return (
    <View
      {...getAdjustableProps({
        label: 'Playhead',
        valueText: formatPosition(timeMs),
        ratio: clamp(timeMs / durationMs, 0, 1),
        onStep: stepPlayhead,
      })}
      style={styles.time}>
      <AppText {...TEXT_PROPS} variant="label">
        {formatPosition(timeMs)}
      </AppText>
      <AppText {...TEXT_PROPS} variant="caption" color={colors.textSecondary}>
        / {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}
