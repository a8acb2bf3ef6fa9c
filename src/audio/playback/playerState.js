import {createObservableState} from '../../utils/observableState';

/**
 * @typedef {object} PlayerState
 * @property {boolean} isPlaying True from `play` on, loading and count-in included.
 * @property {boolean} isCountingIn
 * @property {string[]} missingTrackIds Tracks whose file cannot be read.
 */

/** Holds a PlayerState. */
export function createPlayerState() {
  const state = createObservableState({
    isPlaying: false,
    isCountingIn: false,
    missingTrackIds: [],
  });

  return {
    ...state,

    setTrackStatus(trackId, isReadable) {
      const {missingTrackIds} = state.getState();
      if (missingTrackIds.includes(trackId) === isReadable) {
        state.update({
          missingTrackIds: isReadable
            ? missingTrackIds.filter(id => id !== trackId)
            : [...missingTrackIds, trackId],
        });
      }
    },
  };
}
