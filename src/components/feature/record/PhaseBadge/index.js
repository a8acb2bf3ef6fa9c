import {RecordingPhase} from '../../../../constants/recording';
import {colors} from '../../../../constants/theme';
import Badge from '../../../common/Badge';

const BADGES = {
  [RecordingPhase.Armed]: {
    label: 'Mic on',
    icon: 'microphone',
    color: colors.success,
  },
  [RecordingPhase.Starting]: {label: 'Starting', color: colors.warning},
  [RecordingPhase.CountIn]: {
    label: 'Counting in',
    icon: 'metronome',
    color: colors.warning,
  },
  [RecordingPhase.Recording]: {
    label: 'Recording',
    icon: 'circle',
    color: colors.danger,
  },
  [RecordingPhase.Saving]: {label: 'Saving', color: colors.accent},
};

export default function PhaseBadge({phase}) {
  return BADGES[phase] ? <Badge {...BADGES[phase]} /> : null;
}
