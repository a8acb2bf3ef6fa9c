import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {releaseServerResources} from './serverCleanup';
import {splitTransitions} from './splitTransitions';

export {createProject} from './project';

export const projectsAdapter = createEntityAdapter();

/** Creates a case reducer that applies `getChanges(payload)` as a user's edit. */
function createEdit(getChanges) {
  return {
    prepare: payload => ({payload, meta: {editedAt: new Date().toISOString()}}),
    reducer(state, {payload, meta}) {
      projectsAdapter.updateOne(state, {
        id: payload.projectId,
        changes: {...getChanges(payload), updatedAt: meta.editedAt},
      });
    },
  };
}

const projectsSlice = createSlice({
  name: 'projects',
  initialState: projectsAdapter.getInitialState({
    /** @type {import('./serverCleanup').CleanupRequest[]} Oldest first. */
    cleanupRequests: [],
  }),
  reducers: {
    /** Payload: a Project. */
    projectAdded: projectsAdapter.addOne,
    /** Payload: `{projectId, title}`. */
    projectRenamed: createEdit(({title}) => ({title})),
    /** Payload: `{projectId, changes}`, for loop, metronome and the like. */
    projectMixChanged: createEdit(({changes}) => changes),
    /** Payload: `{projectId}`. */
    projectTracksEdited: createEdit(() => ({})),
    /** Payload: `{projectId}`. The `deleteProject` thunk also removes files. */
    projectDeleted(state, {payload: {projectId}}) {
      const project = state.entities[projectId];
      if (project) {
        releaseServerResources(state, project);
        projectsAdapter.removeOne(state, projectId);
      }
    },
    /** Payload: a CleanupRequest. */
    cleanupRequestSettled(state, {payload: {operation, resourceId}}) {
      state.cleanupRequests = state.cleanupRequests.filter(
        request =>
          request.operation !== operation || request.resourceId !== resourceId,
      );
    },
    ...splitTransitions,
  },
});

export const {
  projectAdded,
  projectRenamed,
  projectMixChanged,
  projectTracksEdited,
  projectDeleted,
  cleanupRequestSettled,
  uploadStarted,
  transferProgressed,
  jobCreated,
  jobProgressed,
  jobFinished,
  retryingChanged,
  splitCompleted,
  splitFailed,
  splitCancelled,
  splitSkipped,
  splitRetried,
  stemRestoreRequested,
} = projectsSlice.actions;

export default projectsSlice.reducer;
