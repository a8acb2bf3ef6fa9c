import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import {colors} from '../../../../constants/theme';
import styles from './style';

/** Replaces the waveform of a track whose file cannot be read. */
export default function MissingAudio({track, height}) {
  const advice =
    track.kind === 'recording'
      ? 'Record this take again.'
      : 'Import the song again.';
  return (
    <View style={[styles.missing, {minHeight: height}]}>
      <Icon name="file-alert-outline" size={16} color={colors.warning} />
      <AppText variant="small" style={styles.nameText}>
        Audio file is missing. {advice}
      </AppText>
    </View>
  );
}
