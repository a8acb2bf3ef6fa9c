import {View} from 'react-native';
import {createBeatGrid} from '../../../../audio/playback/beatGrid';
import {RecordingPhase} from '../../../../constants/recording';
import {colors} from '../../../../constants/theme';
import {useSessionField} from '../../../../hooks/record/useRecordingSession';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {formatPosition} from '../../../../utils/mixer/format';
import AppText from '../../../common/AppText';
import styles from './style';

function getCountInBeat(metronome, startMs, elapsedMs) {
  const heardClicks = createBeatGrid(metronome)
    .getCountInTimesMs(startMs)
    .filter(timeMs => timeMs <= startMs + elapsedMs);
  return Math.max(heardClicks.length, 1);
}

/** The take's duration or, before it, the beat of the count-in. */
export default function TakeClock({session, metronome, startMs, caption}) {
  const elapsedMs = useSessionField(session, 'elapsedMs');
  const isCountingIn =
    useSessionField(session, 'phase') === RecordingPhase.CountIn;
  const isShortScreen = useIsShortScreen();

  return (
    <View style={!isShortScreen && styles.spaced}>
      <AppText
        role="timer"
        variant={isShortScreen ? 'display' : 'numeral'}
        color={isCountingIn ? colors.warning : colors.heading}
        maxFontSizeMultiplier={1.2}
        isCentered
        isTabular>
        {isCountingIn
          ? getCountInBeat(metronome, startMs, elapsedMs)
          : formatPosition(Math.max(elapsedMs, 0))}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {caption}
      </AppText>
    </View>
  );
}
