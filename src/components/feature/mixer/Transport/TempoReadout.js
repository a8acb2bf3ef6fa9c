import {View} from 'react-native';
import AppText from '../../../common/AppText';
import {colors} from '../../../../constants/theme';
import {formatBpm, formatKey} from '../../../../utils/mixer/format';
import {getDetectedBpm, getMetronomeBpm} from '../../../../utils/mixer/tempo';
import styles, {MAX_FONT_SCALE} from './style';

function ReadoutText({isAltered, children}) {
  return (
    <AppText
      variant="small"
      color={isAltered ? colors.accentSoft : colors.textSecondary}
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </AppText>
  );
}

/** The tempo and key as they sound, after speed and pitch. Unknown values are omitted. */
export default function TempoReadout({project, isCountingIn}) {
  const {bpm, metronomeOn, speed, pitchSemitones, analysis} = project;
  const hasTempo = metronomeOn || (bpm ?? getDetectedBpm(project)) !== null;
  if (isCountingIn) {
    return <ReadoutText isAltered>Count-in</ReadoutText>;
  }
  return (
    <View style={styles.tempo}>
      {hasTempo && (
        <ReadoutText isAltered={speed !== 1}>
          {formatBpm(getMetronomeBpm(project) * speed)}
        </ReadoutText>
      )}
      {analysis?.key && (
        <ReadoutText isAltered={pitchSemitones !== 0}>
          {formatKey(analysis.key, pitchSemitones)}
        </ReadoutText>
      )}
    </View>
  );
}
