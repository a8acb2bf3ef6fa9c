/**
 * @typedef {object} TrackSettings The fields of a track that shape its sound.
 * @property {string} id
 * @property {boolean} muted
 * @property {boolean} solo
 * @property {number} volumeDb
 * @property {number} pan
 * @property {string | null} micModelId
 * @property {number} reverbMix Percent, like the next three.
 * @property {number} reverbSize
 * @property {number} delayMix
 * @property {number} delayFeedback
 * @property {number} delayMs
 */

export const TRACK_SETTING_RANGES = {
  volumeDb: {min: -60, max: 6},
  pan: {min: -100, max: 100},
  reverbMix: {min: 0, max: 100},
  reverbSize: {min: 0, max: 100},
  delayMs: {min: 20, max: 2000},
  delayFeedback: {min: 0, max: 90},
  delayMix: {min: 0, max: 100},
};

export const DEFAULT_EFFECT_SETTINGS = {
  micModelId: null,
  reverbMix: 0,
  reverbSize: 50,
  delayMs: 300,
  delayFeedback: 35,
  delayMix: 0,
};

export const DEFAULT_TRACK_SETTINGS = {
  muted: false,
  solo: false,
  volumeDb: 0,
  pan: 0,
  ...DEFAULT_EFFECT_SETTINGS,
};

/** If any of `tracks` is solo, only solo tracks play, even muted ones. */
export function isTrackAudible(track, tracks) {
  return tracks.some(({solo}) => solo) ? track.solo : !track.muted;
}
