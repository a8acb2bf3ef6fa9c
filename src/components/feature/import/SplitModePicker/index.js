import {Fragment} from 'react';
import {View} from 'react-native';
import {AudioType, SplitMode} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import ChipGroup from '../../../common/ChipGroup';
import OptionCard from '../../../common/OptionCard';
import SectionTitle from '../../../common/SectionTitle';
import ProjectArtwork from '../../library/ProjectArtwork';
import styles from './style';

const SPLIT_MODE_OPTIONS = [
  {
    value: SplitMode.Full,
    title: 'Full stems',
    description: 'Vocals, drums, bass, guitar, other',
  },
  {
    value: SplitMode.Vocals,
    title: 'Vocals + instrumental',
    description: 'Karaoke, a cappella or clean speech',
  },
  {
    value: SplitMode.None,
    title: 'Keep original only',
    description: 'No split. Record and mix on top.',
  },
];

const AUDIO_TYPE_OPTIONS = [
  {
    value: AudioType.Music,
    label: 'Music',
    hint: 'Separates the singer from the band.',
  },
  {
    value: AudioType.Speech,
    label: 'Speech',
    hint: 'Lifts talking out of noise and music.',
  },
];

function AudioTypePicker({value, onChange}) {
  const {hint} = AUDIO_TYPE_OPTIONS.find(option => option.value === value);
  return (
    <View style={styles.audioType}>
      <ChipGroup
        label="Kind of recording"
        options={AUDIO_TYPE_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

export default function SplitModePicker({
  splitMode,
  audioType,
  disabled,
  onSplitModeChange,
  onAudioTypeChange,
}) {
  return (
    <View role="radiogroup" aria-label="Split mode" style={styles.group}>
      <SectionTitle>How should we split it?</SectionTitle>
      {SPLIT_MODE_OPTIONS.map(({value, ...text}) => (
        <Fragment key={value}>
          <OptionCard
            {...text}
            artwork={<ProjectArtwork splitMode={value} />}
            isSelected={value === splitMode}
            disabled={disabled}
            onPress={() => onSplitModeChange(value)}
          />
          {value === splitMode && value === SplitMode.Vocals && (
            <AudioTypePicker value={audioType} onChange={onAudioTypeChange} />
          )}
        </Fragment>
      ))}
    </View>
  );
}
