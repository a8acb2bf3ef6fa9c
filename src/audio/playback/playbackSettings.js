/**
 * @typedef {{startMs: number, endMs: number}} Loop
 *
 * @typedef {{speed: number, pitchSemitones: number}} Practice
 *
 * @typedef {object} Metronome
 * @property {boolean} isOn A count-in uses the tempo even when this is false.
 * @property {number} bpm The tempo when `beatTimesMs` is null.
 * @property {number[] | null} beatTimesMs Detected beats, in ascending order.
 * @property {0.5 | 1 | 2} beatMultiplier Clicks per detected beat.
 */

export const MIN_LOOP_MS = 250;
export const BPM_RANGE = {min: 40, max: 240};
export const SPEED_RANGE = {min: 0.5, max: 1.5};
export const PITCH_SEMITONES_RANGE = {min: -12, max: 12};

/** @type {Practice} */
export const DEFAULT_PRACTICE = {speed: 1, pitchSemitones: 0};

/** @type {Metronome} */
export const DEFAULT_METRONOME = {
  isOn: false,
  bpm: 120,
  beatTimesMs: null,
  beatMultiplier: 1,
};
