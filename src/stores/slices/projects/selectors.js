import {createSelector} from '@reduxjs/toolkit';
import {getTimelineDurationMs} from '../../../audio/playback/trackTiming';
import {selectProjectTracks} from '../tracks/selectors';
import {projectsAdapter} from '.';

const entitySelectors = projectsAdapter.getSelectors(state => state.projects);

/** `(state, projectId) => Project | undefined` */
export const selectProjectById = entitySelectors.selectById;

/** Every project, most recently updated first. */
export const selectProjects = createSelector(
  [entitySelectors.selectAll],
  projects =>
    [...projects].sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    ),
);

/** The duration that the Mixer shows or, without tracks, that of the source. */
export function selectProjectDurationMs(state, {id, sampleRate, durationMs}) {
  const tracks = selectProjectTracks(state, id);
  return tracks.length > 0
    ? getTimelineDurationMs(tracks, sampleRate)
    : durationMs;
}

export const selectCleanupRequests = state => state.projects.cleanupRequests;
