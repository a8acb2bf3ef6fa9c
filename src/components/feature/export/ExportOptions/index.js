import {estimateOutputBytes} from '../../../../audio/export';
import {
  EXPORT_FORMAT_OPTIONS,
  SAMPLE_RATE_OPTIONS,
} from '../../../../constants/settings';
import {formatByteSize} from '../../../../utils/format';
import {formatPosition} from '../../../../utils/mixer/format';
import Card from '../../../common/Card';
import ChipGroup from '../../../common/ChipGroup';
import Row from '../../../common/Row';
import SwitchRow from '../../../common/SwitchRow';
import styles from './style';

const NO_BREAK_SPACE = '\u00a0';

function describeOutput(plan) {
  const {label} = SAMPLE_RATE_OPTIONS.find(
    ({value}) => value === plan.sampleRate,
  );
  const byteCount = estimateOutputBytes(plan);
  const size = formatByteSize(byteCount).replace(' ', NO_BREAK_SPACE);
  return byteCount > 0 ? `${label} · ${size}` : label;
}

function describeLoop({startMs, endMs}, {format, isLoopOnly}) {
  const region = `${formatPosition(startMs)} to ${formatPosition(endMs)}`;
  // An AAC encoder pads both ends of the audio.
  return isLoopOnly && format === 'm4a'
    ? `${region}. Choose WAV to loop it without a gap.`
    : region;
}

/**
 * The format and, while the Mixer's loop is on, whether to export only its region.
 *
 * @param {object} props
 * @param {import('../../../../audio/export/plan').ExportPlan} props.plan
 * @param {{startMs: number, endMs: number} | null} props.loop
 * @param {import('../../../../hooks/export/useExportPlan').ExportChoices} props.choices
 * @param {boolean} props.disabled
 * @param {(changes: object) => void} props.onChange
 */
export default function ExportOptions({
  plan,
  loop,
  choices,
  disabled,
  onChange,
}) {
  return (
    <Card style={styles.card}>
      <Row
        icon="file-music-outline"
        title="Format"
        description={describeOutput(plan)}>
        <ChipGroup
          label="Format"
          options={EXPORT_FORMAT_OPTIONS}
          value={choices.format}
          disabled={disabled}
          onChange={format => onChange({format})}
        />
      </Row>
      {loop && (
        <SwitchRow
          icon="repeat"
          title="Loop region only"
          description={describeLoop(loop, choices)}
          value={choices.isLoopOnly}
          disabled={disabled}
          onChange={isLoopOnly => onChange({isLoopOnly})}
        />
      )}
    </Card>
  );
}
