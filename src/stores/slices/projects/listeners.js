import {projectTracksEdited} from '.';

/**
 * Makes a project's `updatedAt` follow edits of its tracks. Track actions name
 * only the track, so the projects reducer cannot do this by itself.
 */
export function addProjectListeners(startListening) {
  startListening({
    predicate: action => action.type.startsWith('tracks/'),
    effect: (action, {dispatch, getOriginalState, getState}) => {
      const previousTracks = getOriginalState().tracks.entities;
      const editedProjectIds = Object.values(getState().tracks.entities)
        .filter(track => track !== previousTracks[track.id])
        .map(track => track.projectId);
      for (const projectId of new Set(editedProjectIds)) {
        dispatch(projectTracksEdited({projectId}));
      }
    },
  });
}
