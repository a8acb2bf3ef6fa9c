/**
 * Holds a state object for `useSyncExternalStore`.
 *
 * @template State
 * @param {State} initialState
 */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    /** Always notifies the listeners. The state keeps its identity if no field changes. */
    update(changes) {
      if (Object.keys(changes).some(key => changes[key] !== state[key])) {
        state = {...state, ...changes};
      }
      listeners.forEach(listener => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
