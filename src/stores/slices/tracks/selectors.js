import {createSelector} from '@reduxjs/toolkit';

const selectTrackEntities = state => state.tracks.entities;

export const selectTrack = (state, trackId) =>
  selectTrackEntities(state)[trackId];

/** Selects a project's tracks in lane order, without soft-deleted takes. */
export const selectProjectTracks = createSelector(
  [selectTrackEntities, (state, projectId) => projectId],
  (entities, projectId) =>
    Object.values(entities)
      .filter(track => track.projectId === projectId && !track.isDeleted)
      .sort((first, second) => first.order - second.order),
);

export const selectDeletedTracks = state =>
  Object.values(selectTrackEntities(state)).filter(track => track.isDeleted);
