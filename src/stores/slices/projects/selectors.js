import {createSelector} from '@reduxjs/toolkit';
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

export const selectCleanupRequests = state => state.projects.cleanupRequests;
