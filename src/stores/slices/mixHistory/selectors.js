export const selectUndoStep = (state, projectId) =>
  state.mixHistory[projectId]?.past.at(-1);

export const selectRedoStep = (state, projectId) =>
  state.mixHistory[projectId]?.future.at(-1);

export const selectHasHistory = (state, projectId) =>
  projectId in state.mixHistory;
