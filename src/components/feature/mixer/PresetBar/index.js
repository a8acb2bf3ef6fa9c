import {ScrollView} from 'react-native';
import {isPracticing} from '../../../../utils/mixer/practice';
import Chip from '../../../common/Chip';
import {colors} from '../../../../constants/theme';
import {formatSemitones, formatSpeed} from '../../../../utils/mixer/format';
import {
  getAvailablePresets,
  getPresetToggleChanges,
  isPresetActive,
} from '../../../../utils/mixer/presets';
import styles from './style';

/** The quick presets, and the button that shows and opens speed and pitch. */
export default function PresetBar({
  project,
  tracks,
  editor,
  isNarrow,
  onOpenPractice,
}) {
  const speedText = formatSpeed(project.speed);
  const pitchText = formatSemitones(project.pitchSemitones);
  const isAltered = isPracticing(project);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {getAvailablePresets(tracks).map(preset => (
        <Chip
          key={preset.name}
          label={preset.name}
          isSelected={isPresetActive(preset, tracks)}
          onPress={() =>
            editor.editTracks(
              preset.name,
              getPresetToggleChanges(preset, tracks),
            )
          }
        />
      ))}
      <Chip
        icon={isNarrow ? undefined : 'speedometer'}
        iconColor={isAltered ? colors.accent : colors.textSecondary}
        label={`${speedText} · ${isNarrow ? '' : 'Key '}${pitchText}`}
        aria-label={`Speed and pitch, ${speedText}, key ${pitchText}`}
        onPress={onOpenPractice}
        style={[styles.practice, isAltered && styles.altered]}
      />
    </ScrollView>
  );
}
