/**
 * @typedef {object} PlayerState
 * @property {boolean} isPlaying True from `play` on, loading and count-in included.
 * @property {boolean} isCountingIn
 * @property {string[]} missingTrackIds Tracks whose file cannot be read.
 */

/** Holds the observable part of a player. */
export function createPlayerState() {
  const listeners = new Set();
  /** @type {PlayerState} */
  let state = {isPlaying: false, isCountingIn: false, missingTrackIds: []};

  /** Notifies the listeners. The state keeps its identity if no field changes. */
  function update(changes) {
    if (Object.keys(changes).some(key => changes[key] !== state[key])) {
      state = {...state, ...changes};
    }
    listeners.forEach(listener => listener(state));
  }

  return {
    getState: () => state,
    update,

    setTrackStatus(trackId, isReadable) {
      const {missingTrackIds} = state;
      if (missingTrackIds.includes(trackId) === isReadable) {
        update({
          missingTrackIds: isReadable
            ? missingTrackIds.filter(id => id !== trackId)
            : [...missingTrackIds, trackId],
        });
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
