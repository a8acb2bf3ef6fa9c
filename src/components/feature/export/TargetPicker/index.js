import {View} from 'react-native';
import {ExportTarget} from '../../../../audio/export';
import {colors} from '../../../../constants/theme';
import {getTrackAppearance} from '../../../../constants/tracks';
import ChipGroup from '../../../common/ChipGroup';
import Icon from '../../../common/Icon';
import OptionCard from '../../../common/OptionCard';
import SectionTitle from '../../../common/SectionTitle';
import StemBars from '../../../common/StemBars';
import styles from './style';

function getTargetOptions(tracks, selectedTrack) {
  const {icon, color} = getTrackAppearance(selectedTrack);
  return [
    {
      target: ExportTarget.Mix,
      title: 'Full mix',
      description: 'Exactly what you hear',
      artwork: <Icon name="waveform" color={colors.accentSoft} />,
    },
    {
      target: ExportTarget.Stems,
      title: 'Each stem',
      description:
        tracks.length === 1
          ? '1 file in a zip'
          : `${tracks.length} separate files in one zip`,
      artwork: <StemBars height={36} />,
    },
    {
      target: ExportTarget.Track,
      title: 'Selected track',
      description: selectedTrack.name,
      artwork: <Icon name={icon} color={color} />,
    },
  ];
}

/**
 * @param {object} props
 * @param {object[]} props.tracks
 * @param {import('../../../../hooks/export/useExportPlan').ExportChoices} props.choices
 * @param {boolean} props.disabled
 * @param {(changes: object) => void} props.onChange
 */
export default function TargetPicker({tracks, choices, disabled, onChange}) {
  const selectedTrack = tracks.find(({id}) => id === choices.trackId);
  return (
    <>
      <View role="radiogroup" aria-label="What to export" style={styles.group}>
        <SectionTitle>What to export</SectionTitle>
        {getTargetOptions(tracks, selectedTrack).map(({target, ...option}) => (
          <OptionCard
            key={target}
            {...option}
            isSelected={target === choices.target}
            disabled={disabled}
            onPress={() => onChange({target})}
          />
        ))}
      </View>
      {choices.target === ExportTarget.Track && tracks.length > 1 && (
        <View style={styles.tracks}>
          <ChipGroup
            label="Track"
            options={tracks.map(({id, name}) => ({value: id, label: name}))}
            value={choices.trackId}
            disabled={disabled}
            onChange={trackId => onChange({trackId})}
          />
        </View>
      )}
    </>
  );
}
