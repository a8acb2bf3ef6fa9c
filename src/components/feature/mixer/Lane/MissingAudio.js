import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import {colors} from '../../../../constants/theme';
import styles from './style';

const ADVICE_BY_KIND = {
  stem: 'Choose Split again in the Library.',
  recording: 'Record this take again.',
  original: 'Import the song again.',
};

/** Replaces the waveform of a track whose file cannot be read. */
export default function MissingAudio({track, height}) {
  return (
    <View style={[styles.missing, {minHeight: height}]}>
      <Icon name="file-alert-outline" size={16} color={colors.warning} />
      <AppText variant="small" style={styles.nameText}>
        Audio file is missing. {ADVICE_BY_KIND[track.kind]}
      </AppText>
    </View>
  );
}
