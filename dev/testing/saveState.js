/** Resolves once the current state is in storage. */
export const saveState =
  () =>
  (dispatch, getState, {flushState}) =>
    flushState();
