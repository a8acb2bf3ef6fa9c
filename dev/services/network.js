export function createNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },

    /** Changes the reported state. Requests themselves are not blocked. */
    simulateOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
