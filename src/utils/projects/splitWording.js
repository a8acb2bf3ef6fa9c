import {AudioType, ProjectStatus} from '../../constants/project';
import {formatByteSize, formatEstimate} from '../format';
import {UNREADABLE_FILE_PROBLEM} from './importProblems';
import {OFFLINE_UPLOAD_TEXT} from './projectSummary';

const {Draft, Uploading, Queued, Processing, Downloading} = ProjectStatus;

const OFFLINE_JOB_WORDING = {
  title: "You're offline",
  message: "The split carries on. We'll fetch it when you're back online.",
};
const OFFLINE_WORDINGS = {
  [Draft]: {
    title: OFFLINE_UPLOAD_TEXT,
    message: 'It starts by itself as soon as you reconnect.',
  },
  [Uploading]: {
    title: 'Upload paused',
    message: "It resumes when you're back online.",
  },
  [Queued]: OFFLINE_JOB_WORDING,
  [Processing]: OFFLINE_JOB_WORDING,
  [Downloading]: {
    title: 'Download paused',
    message: "Your stems are ready. We'll fetch them when you're back online.",
  },
};

const DEFAULT_FAILURE = {
  title: "The split didn't work",
  message: 'Something went wrong. Your recording is safe, so try again.',
};
const FAILURES = {
  unreadable_audio: UNREADABLE_FILE_PROBLEM,
  timeout: {
    title: 'The split timed out',
    message: "It still wasn't done after 2 hours, so we stopped it.",
  },
  expired: {
    title: 'This split has expired',
    message: 'We only keep your audio for 24 hours. Retry to upload it again.',
  },
  quota_exceeded: {
    title: 'No free splits left',
    message: 'Subscribe for unlimited splits. Retry shows you the plans.',
  },
  file_too_large: {
    title: 'This file is too large',
    message: 'Compress it to m4a, mp3 or flac, then import it again.',
  },
  checksum_mismatch: {
    title: 'The upload was damaged',
    message: "Part of the file didn't arrive intact. Retry to send it again.",
  },
  download_failed: {
    title: "Couldn't download your stems",
    message: "They're ready and waiting. Check your connection, then retry.",
  },
  insufficient_space: {
    title: 'Not enough space',
    message:
      "The stems don't fit on this phone. Free up some space, then retry.",
  },
  storage_full: {
    title: 'Our server is full right now',
    message: 'Your recording is safe. Try again in a little while.',
  },
  source_missing: {
    title: 'The recording is missing',
    message: "It's no longer on this phone. Import it again to split it.",
  },
};

/** @returns {{title: string, message: string}} */
export function describeFailure(errorCode) {
  return FAILURES[errorCode] ?? DEFAULT_FAILURE;
}

function describeRunningSplit(project) {
  const {status, progress, sourceSizeBytes, estimatedRemainingMs} = project;
  const timeLeft =
    estimatedRemainingMs === null
      ? 'Working out how long it will take'
      : `About ${formatEstimate(estimatedRemainingMs)} left`;
  const sentBytes = (sourceSizeBytes * progress) / 100;

  switch (status) {
    case Queued:
      return {title: 'Waiting in line', message: timeLeft, icon: 'timer-sand'};
    case Processing:
      return project.audioType === AudioType.Speech
        ? {title: 'Cleaning up the speech', message: timeLeft}
        : {title: 'Splitting your song', message: timeLeft};
    case Downloading:
      return {title: 'Downloading your stems', message: 'Almost there'};
    default:
      return {
        title: 'Uploading your recording',
        message: `${formatByteSize(sentBytes)} of ${formatByteSize(sourceSizeBytes)}`,
      };
  }
}

/**
 * Describes an unfinished split.
 *
 * @returns {{title: string, message: string, icon?: string, isPaused?: boolean}}
 */
export function describeSplit(project, isOnline) {
  if (!isOnline) {
    return {
      ...OFFLINE_WORDINGS[project.status],
      icon: 'cloud-off-outline',
      isPaused: true,
    };
  }
  if (project.isRetrying) {
    return {
      title: 'Reconnecting',
      message: "No answer from our server. We'll keep trying.",
      icon: 'cloud-sync-outline',
      isPaused: true,
    };
  }
  return describeRunningSplit(project);
}
