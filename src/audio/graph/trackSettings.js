/**
 * @typedef {object} TrackSettings The fields of a track that shape its sound.
 * @property {string} id
 * @property {boolean} muted
 * @property {boolean} solo
 * @property {number} volumeDb
 * @property {number} pan From -100 (left) to 100 (right).
 * @property {string | null} micModelId
 * @property {number} reverbMix Percent, like the next three.
 * @property {number} reverbSize
 * @property {number} delayMix
 * @property {number} delayFeedback
 * @property {number} delayMs
 */

/** If any of `tracks` is solo, only solo tracks play, even muted ones. */
export function isTrackAudible(track, tracks) {
  return tracks.some(({solo}) => solo) ? track.solo : !track.muted;
}
