import {BPM_RANGE} from '../../constants/mix';
import {clamp} from '../../utils/clamp';

const COUNT_IN_BEAT_COUNT = 4;
// Half time at the slowest tempo. A longer interval is a pause in the music.
const MAX_BEAT_INTERVAL_MS = (2 * 60_000) / BPM_RANGE.min;

/** Returns the index of the interval of `timesMs` that is nearest to `timeMs`. */
function findIntervalIndex(timesMs, timeMs) {
  let low = 0;
  let high = timesMs.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (timesMs[middle] <= timeMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Creates the metronome's click times on the timeline. Before the first detected
 * beat and after the last, the nearest interval repeats. A manual tempo counts
 * from time 0.
 *
 * @param {import('./playbackSettings').Metronome} metronome
 */
export function createBeatGrid({bpm, beatTimesMs, beatMultiplier}) {
  const isDetected = beatTimesMs?.length >= 2;
  const timesMs = isDetected ? beatTimesMs : [0, 60_000 / bpm];
  const clicksPerBeat = isDetected ? beatMultiplier : 1;

  const getIntervalMs = index => timesMs[index + 1] - timesMs[index];

  function getClickTimeMs(clickIndex) {
    const beat = clickIndex / clicksPerBeat;
    const index = clamp(Math.floor(beat), 0, timesMs.length - 2);
    return timesMs[index] + (beat - index) * getIntervalMs(index);
  }

  function findNextClickIndex(timeMs) {
    const index = findIntervalIndex(timesMs, timeMs);
    const beat = index + (timeMs - timesMs[index]) / getIntervalMs(index);
    return Math.ceil(beat * clicksPerBeat);
  }

  /** Returns the click times from `startMs` up to, but excluding, `endMs`. */
  function getClickTimesMs(startMs, endMs) {
    const firstIndex = findNextClickIndex(startMs);
    return Array.from(
      {length: findNextClickIndex(endMs) - firstIndex},
      (_, offset) => getClickTimeMs(firstIndex + offset),
    );
  }

  /** Returns one bar of even clicks before `startMs`, in phase with the music. */
  function getCountInTimesMs(startMs) {
    const nextIndex = findNextClickIndex(startMs);
    const nextMs = getClickTimeMs(nextIndex);
    const barMs = getClickTimeMs(nextIndex + COUNT_IN_BEAT_COUNT) - nextMs;
    const intervalMs = Math.min(
      barMs / COUNT_IN_BEAT_COUNT,
      MAX_BEAT_INTERVAL_MS,
    );
    const downbeatMs = startMs + ((nextMs - startMs) % intervalMs);
    return Array.from(
      {length: COUNT_IN_BEAT_COUNT},
      (_, index) => downbeatMs - (COUNT_IN_BEAT_COUNT - index) * intervalMs,
    );
  }

  return {getClickTimesMs, getCountInTimesMs};
}
