import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {DEFAULT_EFFECTS} from '../../../constants/mix';
import {getTrackAppearance} from '../../../constants/tracks';
import {projectDeleted} from '../projects';

/**
 * @typedef {object} Track
 * @property {string} id
 * @property {string} projectId
 * @property {string} name
 * @property {'stem'|'recording'|'original'} kind
 * @property {?('vocals'|'drums'|'bass'|'guitar'|'other'|'instrumental')} stemType
 * @property {string} filePath Relative to the documents directory.
 * @property {number} channelCount
 * @property {number} frameCount
 * @property {number} durationMs Duration of the file, before trimming.
 * @property {number} startOffsetMs Timeline position of the file's first frame; may be negative.
 * @property {number} trimStartMs Duration cut from the start of the file.
 * @property {number} trimEndMs Duration cut from the end of the file.
 * @property {number} order Sort key of the lane.
 * @property {boolean} muted
 * @property {boolean} solo
 * @property {number} volumeDb
 * @property {number} pan From -100 (left) to 100 (right).
 * @property {?string} micModelId
 * @property {number} reverbMix Percent.
 * @property {number} reverbSize Percent.
 * @property {number} delayMs
 * @property {number} delayFeedback Percent.
 * @property {number} delayMix Percent.
 * @property {boolean} isDeleted Soft deletion: the record and its files remain while undo can restore them.
 */

/**
 * Completes a track record with default values. `name` defaults to the display
 * name of the track's stem type or kind.
 *
 * @param {Partial<Track>} fields Must hold id, projectId, kind, filePath,
 *   channelCount, frameCount and durationMs.
 * @returns {Track}
 */
export function createTrack(fields) {
  return {
    name: getTrackAppearance(fields).name,
    stemType: null,
    startOffsetMs: 0,
    trimStartMs: 0,
    trimEndMs: 0,
    order: 0,
    muted: false,
    solo: false,
    volumeDb: 0,
    pan: 0,
    ...DEFAULT_EFFECTS,
    isDeleted: false,
    ...fields,
  };
}

const adapter = createEntityAdapter();

const slice = createSlice({
  name: 'tracks',
  initialState: adapter.getInitialState(),
  reducers: {
    tracksAdded: adapter.addMany,
    trackChanged(state, {payload: {trackId, changes}}) {
      adapter.updateOne(state, {id: trackId, changes});
    },
    trackPurged(state, {payload: {trackId}}) {
      adapter.removeOne(state, trackId);
    },
  },
  extraReducers: builder => {
    builder.addCase(projectDeleted, (state, {payload: {projectId}}) => {
      adapter.removeMany(
        state,
        state.ids.filter(id => state.entities[id].projectId === projectId),
      );
    });
  },
});

export const {tracksAdded, trackChanged, trackPurged} = slice.actions;
export default slice.reducer;
