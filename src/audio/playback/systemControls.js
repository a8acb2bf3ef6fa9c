/**
 * @typedef {object} NowPlaying
 * @property {string} title
 * @property {number} durationMs
 * @property {number} positionMs
 * @property {number} speed
 * @property {boolean} isPlaying
 */

/**
 * Connects a player to the lock screen, and pauses it on a call or when the sound
 * would move to the loudspeaker.
 *
 * @param {object} options
 * @param {() => NowPlaying} options.getNowPlaying
 */
export function connectSystemControls({services, player, getNowPlaying}) {
  const {audioSession, diagnostics} = services;
  let lastPositionMs = 0;
  let isStale = false;
  let isUpdating = false;

  const commandHandlers = {
    play: () => player.play().catch(diagnostics.reportError),
    pause: player.pause,
    seek: ({positionMs}) => player.seek(positionMs),
    skip: ({offsetMs}) => player.seek(getNowPlaying().positionMs + offsetMs),
  };
  const unsubscribers = [
    audioSession.onRemoteCommand(command =>
      commandHandlers[command.type](command),
    ),
    audioSession.onInterruption(player.pause),
    audioSession.onRouteChange(({output}) => {
      if (output === 'speaker') {
        player.pause();
      }
    }),
  ];

  /** Keeps one update in flight, so that a scrub does not queue up hundreds. */
  async function updateLockScreen() {
    isStale = true;
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    while (isStale) {
      isStale = false;
      await audioSession
        .showNowPlaying(getNowPlaying())
        .catch(diagnostics.reportError);
    }
    isUpdating = false;
  }

  return {
    updateLockScreen,

    /** The lock screen extrapolates the position, and misses a loop's wrap. */
    handleProgress() {
      const {positionMs} = getNowPlaying();
      if (positionMs < lastPositionMs) {
        updateLockScreen();
      }
      lastPositionMs = positionMs;
    },

    disconnect() {
      isStale = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
