export const VOLUME_RANGE_DB = {min: -60, max: 6};
export const PAN_RANGE = {min: -100, max: 100};
export const PERCENT_RANGE = {min: 0, max: 100};
export const DELAY_RANGE_MS = {min: 20, max: 2000};
export const DELAY_FEEDBACK_RANGE = {min: 0, max: 90};
export const BPM_RANGE = {min: 40, max: 240};
export const SPEED_RANGE = {min: 0.5, max: 1.5};
export const PITCH_RANGE_SEMITONES = {min: -12, max: 12};
export const MIN_LOOP_MS = 250;

/** Metronome tempo of a project with neither a manual nor a detected tempo. */
export const DEFAULT_BPM = 120;

/** Both mixes are 0, so the remaining values are inaudible starting points. */
export const DEFAULT_EFFECTS = {
  micModelId: null,
  reverbMix: 0,
  reverbSize: 50,
  delayMs: 300,
  delayFeedback: 30,
  delayMix: 0,
};

/**
 * The project fields that the Mixer edits.
 *
 * @typedef {object} MixSettings
 * @property {boolean} loopOn The region is retained while the loop is off.
 * @property {?number} loopStartMs
 * @property {?number} loopEndMs
 * @property {boolean} snapToBeats Whether loop edges snap to detected beats.
 * @property {boolean} metronomeOn
 * @property {?number} bpm Manual tempo; null follows the detected beats.
 * @property {number} beatMultiplier Clicks per detected beat: 0.5, 1 or 2.
 * @property {boolean} countInOn Whether playback starts with a count-in.
 * @property {number} speed Playback rate, at constant pitch.
 * @property {number} pitchSemitones Playback transposition, at constant speed.
 */

/** @type {MixSettings} */
export const DEFAULT_MIX_SETTINGS = {
  loopOn: false,
  loopStartMs: null,
  loopEndMs: null,
  snapToBeats: true,
  metronomeOn: false,
  bpm: null,
  beatMultiplier: 1,
  countInOn: false,
  speed: 1,
  pitchSemitones: 0,
};
