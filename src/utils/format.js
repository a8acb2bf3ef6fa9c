import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

const MINUTE_MS = 60_000;
const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** `formatCount(2, 'stem')` is "2 stems". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "3:24", or "1:02:03" from one hour. Fractions of a second are dropped. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** A rounded duration: "25 seconds", "4 minutes" or "1 hour 10 minutes". */
export function formatEstimate(durationMs) {
  const seconds = Math.max(1, Math.ceil(durationMs / 5000)) * 5;
  if (seconds < 60) {
    return formatCount(seconds, 'second');
  }
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  return [
    [Math.floor(totalMinutes / 60), 'hour'],
    [totalMinutes % 60, 'minute'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatCount(count, unit))
    .join(' ');
}

/** "6.4 MB", in the decimal units that both platforms show for storage. */
export function formatByteSize(byteCount) {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** "Just now", "Today", "Yesterday", "Jan 4", or "Jan 4, 2026" in another year. */
export function formatRelativeDate(isoDate, nowMs) {
  const dateMs = Date.parse(isoDate);
  if (Math.abs(nowMs - dateMs) < MINUTE_MS) {
    return 'Just now';
  }
  const dayName = ['Today', 'Yesterday'][
    differenceInCalendarDays(nowMs, dateMs)
  ];
  return (
    dayName ?? format(dateMs, isSameYear(nowMs, dateMs) ? 'MMM d' : 'MMM d, y')
  );
}
