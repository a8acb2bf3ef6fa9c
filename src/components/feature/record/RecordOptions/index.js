import {TIMING_OFFSET_RANGE_MS} from '../../../../constants/recording';
import {clamp} from '../../../../utils/clamp';
import {formatBpm, formatMilliseconds} from '../../../../utils/mixer/format';
import Card from '../../../common/Card';
import Row from '../../../common/Row';
import SwitchRow from '../../../common/SwitchRow';
import Stepper from '../../mixer/Stepper';
import styles from './style';

const TIMING_STEP_MS = 10;
const OUTPUT_DESCRIPTIONS = {
  speaker: 'Muted on the speaker',
  headphones: 'Wired headphones',
  bluetooth: 'Bluetooth, with a delay',
  other: 'External output',
};

function describeTiming(offsetMs) {
  if (offsetMs === 0) {
    return 'Automatic';
  }
  const direction = offsetMs < 0 ? 'earlier' : 'later';
  return `${formatMilliseconds(Math.abs(offsetMs))} ${direction}`;
}

/**
 * Only monitoring can change during a take.
 *
 * @param {object} props
 * @param {string | null} props.output The audio route's output.
 * @param {boolean} props.hasTiming Whether to offer the timing offset.
 * @param {(changes: object) => void} props.onChange Of `preferences`.
 */
export default function RecordOptions({
  preferences: {isMonitoringOn, hasCountIn, timingOffsetMs},
  output,
  bpm,
  hasTiming,
  hasTake,
  onChange,
}) {
  function stepTiming(direction) {
    const {min, max} = TIMING_OFFSET_RANGE_MS;
    const offsetMs = timingOffsetMs + direction * TIMING_STEP_MS;
    onChange({timingOffsetMs: clamp(offsetMs, min, max)});
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="headphones"
        title="Monitoring"
        description={OUTPUT_DESCRIPTIONS[output]}
        value={isMonitoringOn}
        onChange={isOn => onChange({isMonitoringOn: isOn})}
      />
      <SwitchRow
        icon="metronome"
        title="Count-in"
        description={`4 beats at ${formatBpm(bpm)}`}
        value={hasCountIn}
        disabled={hasTake}
        onChange={isOn => onChange({hasCountIn: isOn})}
      />
      {hasTiming && !hasTake && (
        <Row
          icon="timer-sync-outline"
          title="Take timing"
          description={describeTiming(timingOffsetMs)}>
          <Stepper subject="Take delay" onStep={stepTiming} />
        </Row>
      )}
    </Card>
  );
}
