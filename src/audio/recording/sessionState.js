import {RecordingPhase} from '../../constants/recording';
import {createObservableState} from '../../utils/observableState';

// More bars than the live waveform shows on any screen.
const MAX_PEAK_COUNT = 400;

/**
 * @typedef {object} SessionState
 * @property {string} phase A RecordingPhase.
 * @property {number[]} peaks Of the latest input blocks, oldest first; 0 to 1.
 * @property {number} elapsedMs Of the take; negative during the count-in.
 */

function getPeak(samples) {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    peak = Math.max(peak, Math.abs(samples[frame]));
  }
  return Math.min(peak, 1);
}

/** Holds a SessionState. */
export function createSessionState() {
  const {getState, update, subscribe} = createObservableState({
    phase: RecordingPhase.Idle,
    peaks: [],
    elapsedMs: 0,
  });

  return {
    getState,
    update,
    subscribe,
    reset: phase => update({phase, peaks: [], elapsedMs: 0}),

    /** A change of `phase` restarts the peaks, so a take's exclude its count-in. */
    addBlock(samples, {phase, elapsedMs} = getState()) {
      const earlierPeaks = phase === getState().phase ? getState().peaks : [];
      const peaks = [...earlierPeaks, getPeak(samples)].slice(-MAX_PEAK_COUNT);
      update({phase, elapsedMs, peaks});
    },
  };
}
