import {View} from 'react-native';
import {ProjectStatus} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {formatByteSize} from '../../../../utils/format';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import styles from './style';

const STEPS = [
  {
    status: ProjectStatus.Uploading,
    pending: 'Upload',
    active: 'Uploading',
    done: 'Uploaded',
  },
  {
    status: ProjectStatus.Queued,
    pending: 'Queue',
    active: 'Queued',
    done: 'Queued',
  },
  {
    status: ProjectStatus.Processing,
    pending: 'Separate',
    active: 'Separating',
    done: 'Separated',
  },
  {
    status: ProjectStatus.Downloading,
    pending: 'Download stems',
    active: 'Downloading stems',
  },
];

// The icon font has a pie for each eighth.
const PIE_SLICE_COUNT = 8;

function describeActiveStep({status, progress}, isPaused) {
  if (isPaused) {
    return {
      icon: 'pause-circle-outline',
      iconColor: colors.warning,
      detail: 'Waiting',
    };
  }
  const sliceCount = Math.max(
    1,
    Math.round((progress / 100) * PIE_SLICE_COUNT),
  );
  return {
    icon: `circle-slice-${sliceCount}`,
    iconColor: colors.accent,
    detail: status === ProjectStatus.Queued ? 'Waiting' : `${progress}%`,
  };
}

function describeStep(step, project, isPaused) {
  const activeIndex = STEPS.findIndex(({status}) => status === project.status);
  const index = STEPS.indexOf(step);
  if (index === activeIndex) {
    return {label: step.active, ...describeActiveStep(project, isPaused)};
  }
  if (index > activeIndex) {
    return {
      label: step.pending,
      labelColor: colors.textSecondary,
      icon: 'circle-outline',
      iconColor: colors.outline,
      spokenState: 'not started',
    };
  }
  return {
    label: step.done,
    icon: 'check-circle',
    iconColor: colors.success,
    detail: index === 0 ? formatByteSize(project.sourceSizeBytes) : null,
    spokenState: 'done',
  };
}

function StepRow({
  label,
  labelColor,
  icon,
  iconColor,
  detail,
  spokenState = detail,
}) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${spokenState}`}
      style={styles.step}>
      <Icon name={icon} size={22} color={iconColor} />
      <AppText variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isTabular>
        {detail}
      </AppText>
    </View>
  );
}

/** @param {{project: object, isPaused?: boolean}} props */
export default function SplitSteps({project, isPaused}) {
  return (
    <Card role="list" style={styles.card}>
      {STEPS.map(step => (
        <StepRow key={step.status} {...describeStep(step, project, isPaused)} />
      ))}
    </Card>
  );
}
