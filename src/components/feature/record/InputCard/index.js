import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CAPTURED_PHASES, RecordingPhase} from '../../../../constants/recording';
import {colors} from '../../../../constants/theme';
import {useSessionField} from '../../../../hooks/record/useRecordingSession';
import {getInputLevel} from '../../../../utils/record/inputLevel';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Waveform, {BAR_PITCH, getBarCount} from '../../../common/Waveform';
import LevelMeter from '../LevelMeter';
import styles from './style';

/** The live waveform, which scrolls once it fills the card, over the level meter. */
export default function InputCard({session}) {
  const peaks = useSessionField(session, 'peaks');
  const phase = useSessionField(session, 'phase');
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const isIdle = phase === RecordingPhase.Idle;
  const firstIndex = Math.max(peaks.length - getBarCount(width), 0);
  // The square root keeps a quiet input visible.
  const levels = peaks.slice(firstIndex).map(Math.sqrt);

  return (
    <Card style={styles.card}>
      <View
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={styles.waveform}>
        {isIdle ? (
          <AppText variant="caption" color={colors.textSecondary} isCentered>
            Tap Arm to check your level
          </AppText>
        ) : (
          <View style={StyleSheet.absoluteFill}>
            <Waveform
              levels={levels}
              width={levels.length * BAR_PITCH}
              height={height}
              color={
                CAPTURED_PHASES.includes(phase) ? colors.accent : colors.outline
              }
            />
          </View>
        )}
      </View>
      <LevelMeter width={width} isOff={isIdle} {...getInputLevel(peaks)} />
    </Card>
  );
}
