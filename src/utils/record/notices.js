import {
  MAX_TAKE_HOURS,
  MIN_FREE_BYTES_TO_RECORD,
  StopReason,
} from '../../constants/recording';
import {formatByteSize} from '../format';

export const MICROPHONE_FAILURE_NOTICE = {
  tone: 'error',
  title: "Couldn't use the microphone",
  message: 'End any call, close other apps that record, then try again.',
};

export const SAVE_FAILURE_NOTICE = {
  tone: 'error',
  title: "Couldn't save your take",
  message:
    'Its audio is still on this phone. Free up space, then restart the app.',
};

const TOO_SHORT_NOTICE = {
  tone: 'info',
  title: 'Take too short',
  message: "It was under half a second, so it wasn't kept.",
};

const NO_SPACE_NOTICE = {
  tone: 'error',
  title: 'Not enough space to record',
  message: `Recording needs ${formatByteSize(MIN_FREE_BYTES_TO_RECORD)} free. Delete a project or other files, then try again.`,
};

/** For the reasons that the user did not choose. */
const STOP_TITLES = {
  [StopReason.Interruption]: 'Recording was interrupted',
  [StopReason.RouteChange]: 'Stopped: your audio device changed',
  [StopReason.LowStorage]: 'Stopped: your phone is almost full',
  [StopReason.MaxDuration]: `Stopped at the ${MAX_TAKE_HOURS}-hour limit`,
  [StopReason.Failure]: 'The microphone stopped',
};

const DISCARD_NOTICES = {
  [StopReason.LowStorage]: NO_SPACE_NOTICE,
  [StopReason.Failure]: MICROPHONE_FAILURE_NOTICE,
};

/** Returns what to tell the user after a take, or null if all went as asked. */
export function getOutcomeNotice({stopReason, savedTake}) {
  const title = STOP_TITLES[stopReason];
  if (!savedTake) {
    return (
      DISCARD_NOTICES[stopReason] ?? {
        ...TOO_SHORT_NOTICE,
        title: title ?? TOO_SHORT_NOTICE.title,
      }
    );
  }
  const name = savedTake.track?.name ?? 'Your recording';
  return title
    ? {tone: 'warning', title, message: `${name} is kept up to that moment.`}
    : null;
}
