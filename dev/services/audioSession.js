function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}

/** Starts on wired headphones with no latency. */
export function createAudioSession() {
  const interruptions = createEmitter();
  const routeChanges = createEmitter();
  const remoteCommands = createEmitter();
  let route = {output: 'headphones', inputLatencyMs: 0, outputLatencyMs: 0};
  let activeMode = null;
  let nowPlaying = null;

  return {
    async activate(mode) {
      activeMode = mode;
    },
    async deactivate() {
      activeMode = null;
      nowPlaying = null;
    },
    async showNowPlaying(nextNowPlaying) {
      nowPlaying = nextNowPlaying;
    },
    getRoute: async () => route,
    onInterruption: interruptions.subscribe,
    onRouteChange: routeChanges.subscribe,
    onRemoteCommand: remoteCommands.subscribe,

    getActiveMode: () => activeMode,
    getNowPlaying: () => nowPlaying,
    simulateInterruption: () => interruptions.emit(),
    simulateRemoteCommand: remoteCommands.emit,
    simulateRouteChange(changes) {
      route = {...route, ...changes};
      routeChanges.emit(route);
    },
  };
}
