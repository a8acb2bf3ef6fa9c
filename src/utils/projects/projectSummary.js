import {
  ProjectStatus,
  STEM_TYPES_BY_SPLIT_MODE,
  UPLOAD_STATUSES,
} from '../../constants/project';
import {colors} from '../../constants/theme';
import {formatCount, formatDuration, formatRelativeDate} from '../format';

export const OFFLINE_UPLOAD_TEXT = 'Will upload when online';

const PROCESSING_BADGE = {label: 'Processing', color: colors.accent};
const BADGES = {
  [ProjectStatus.Ready]: {label: 'Ready', color: colors.success},
  [ProjectStatus.Failed]: {label: 'Failed', color: colors.danger},
  [ProjectStatus.Cancelled]: {label: 'Cancelled', color: colors.textSecondary},
};

/** @returns {{label: string, color: string}} */
export function getStatusBadge({status}) {
  return BADGES[status] ?? PROCESSING_BADGE;
}

export function isRetryable({status}) {
  return status === ProjectStatus.Failed || status === ProjectStatus.Cancelled;
}

/** @returns {string[]} The facts below a project's title in the Library. */
export function listProjectDetails(project, {durationMs, isOnline, nowMs}) {
  const duration = formatDuration(durationMs);
  const date = formatRelativeDate(project.updatedAt, nowMs);
  if (UPLOAD_STATUSES.includes(project.status) && !isOnline) {
    return [duration, OFFLINE_UPLOAD_TEXT];
  }
  if (isRetryable(project)) {
    return [duration, date];
  }
  const stemCount = STEM_TYPES_BY_SPLIT_MODE[project.splitMode].length;
  return [
    duration,
    stemCount > 0 ? formatCount(stemCount, 'stem') : 'Original',
    date,
  ];
}

/** The range of the overall progress that each step covers, in percent. */
const PERCENT_RANGES = {
  [ProjectStatus.Uploading]: [0, 20],
  [ProjectStatus.Queued]: [20, 20],
  [ProjectStatus.Processing]: [20, 85],
  [ProjectStatus.Downloading]: [85, 100],
};

/** One figure for all steps of a split; null unless one is under way. */
export function getOverallPercent({status, progress}) {
  if (!(status in PERCENT_RANGES)) {
    return null;
  }
  const [start, end] = PERCENT_RANGES[status];
  return start + ((end - start) * progress) / 100;
}
