import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {RecordingPhase} from '../../../../constants/recording';
import {colors} from '../../../../constants/theme';
import {
  selectFreeRecordingsLeft,
  selectIsSubscribed,
} from '../../../../stores/slices/account/selectors';
import {formatCount} from '../../../../utils/format';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import RecordButton from '../RecordButton';
import styles from './style';

/**
 * @param {object} props
 * @param {string} props.phase A RecordingPhase.
 * @param {object} props.recorder From `useTakeRecorder`.
 */
export default function RecordControls({phase, recorder}) {
  const {hasTake, arm, disarm, startTake, stopTake} = recorder;
  const isSubscribed = useSelector(selectIsSubscribed);
  const recordingsLeft = useSelector(selectFreeRecordingsLeft);
  const isArmed = phase !== RecordingPhase.Idle;

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Chip
          label={isArmed ? 'Armed' : 'Arm'}
          aria-label="Arm"
          isSelected={isArmed}
          disabled={hasTake}
          onPress={isArmed ? disarm : arm}
          style={styles.armChip}
        />
      </View>
      <RecordButton
        isRecording={hasTake}
        isSaving={phase === RecordingPhase.Saving}
        onPress={hasTake ? stopTake : startTake}
      />
      <View style={styles.side}>
        {!isSubscribed && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            isCentered
            style={styles.quota}>
            {formatCount(recordingsLeft, 'free take')} left
          </AppText>
        )}
      </View>
    </View>
  );
}
