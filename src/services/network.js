import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The library would otherwise poll a third party's URL. A connection without
  // internet access shows up as failed requests, which are retried.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /**
     * @param {(isOnline: boolean) => void} listener Receives the current state
     *   and each change. An unknown state counts as online.
     * @returns {() => void} Unsubscribes.
     */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
