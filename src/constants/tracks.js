import {colors, stemColors} from './theme';

/**
 * @typedef {object} TrackAppearance
 * @property {string} name Default display name.
 * @property {string} color
 * @property {string} icon Material Design Icons glyph name.
 */

/** @type {Record<string, TrackAppearance>} Keyed by stem type, in lane order. */
export const STEM_APPEARANCES = {
  vocals: {
    name: 'Vocals',
    color: stemColors.vocals,
    icon: 'microphone-variant',
  },
  drums: {
    name: 'Drums',
    color: stemColors.drums,
    icon: 'record-circle-outline',
  },
  bass: {name: 'Bass', color: stemColors.bass, icon: 'music-clef-bass'},
  guitar: {name: 'Guitar', color: stemColors.guitar, icon: 'guitar-electric'},
  other: {name: 'Other', color: stemColors.other, icon: 'piano'},
  instrumental: {name: 'Instrumental', color: stemColors.other, icon: 'music'},
};

const KIND_APPEARANCES = {
  recording: {name: 'Take', color: colors.accent, icon: 'microphone'},
  original: {name: 'Original', color: stemColors.other, icon: 'waveform'},
};

/** @returns {TrackAppearance} */
export function getTrackAppearance({kind, stemType}) {
  return kind === 'stem' ? STEM_APPEARANCES[stemType] : KIND_APPEARANCES[kind];
}
