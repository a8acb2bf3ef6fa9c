import ChipGroup from '../../../common/ChipGroup';
import {BPM_RANGE} from '../../../../constants/mix';
import {
  followsDetectedTempo,
  getDetectedBpm,
  getMetronomeBpm,
} from '../../../../utils/mixer/tempo';
import SheetNote from '../SheetNote';

const BEAT_MULTIPLIERS = [
  {value: 0.5, label: 'Half'},
  {value: 1, label: 'Song'},
  {value: 2, label: 'Double'},
];
const MANUAL = {value: null, label: 'Manual'};

/** Chooses between the detected beats, at half or double rate, and a fixed tempo. */
export default function TempoSource({project, editor}) {
  const detectedBpm = getDetectedBpm(project);
  if (detectedBpm === null) {
    return <SheetNote>No tempo was detected. Set one, or tap along.</SheetNote>;
  }

  const isFollowing = followsDetectedTempo(project);
  const multipliers = BEAT_MULTIPLIERS.filter(
    ({value}) =>
      value * detectedBpm >= BPM_RANGE.min &&
      value * detectedBpm <= BPM_RANGE.max,
  );

  function selectSource(beatMultiplier) {
    editor.editSettings(
      'Tempo',
      beatMultiplier === MANUAL.value
        ? {bpm: Math.round(getMetronomeBpm(project))}
        : {bpm: null, beatMultiplier},
    );
  }

  return (
    <>
      <ChipGroup
        label="Tempo source"
        options={[...multipliers, MANUAL]}
        value={isFollowing ? project.beatMultiplier : MANUAL.value}
        onChange={selectSource}
      />
      <SheetNote>
        {isFollowing
          ? 'The click follows the song, even if it drifts.'
          : 'The click keeps a fixed tempo from 0:00.'}
      </SheetNote>
    </>
  );
}
