import {DEFAULT_BPM} from '../../constants/mix';

/**
 * @typedef {{speed: number, pitchSemitones: number}} Practice
 *
 * @typedef {object} Metronome
 * @property {boolean} isOn A count-in uses the tempo even when this is false.
 * @property {number} bpm The tempo when `beatTimesMs` is null.
 * @property {number[] | null} beatTimesMs Detected beats, in ascending order.
 * @property {0.5 | 1 | 2} beatMultiplier Clicks per detected beat.
 *
 * @typedef {object} PlaybackSettings
 * @property {string} title Shown on the lock screen.
 * @property {object[]} tracks
 * @property {{startMs: number, endMs: number} | null} loop
 * @property {Practice} practice
 * @property {Metronome} metronome
 */

/** @type {PlaybackSettings} */
export const DEFAULT_PLAYBACK_SETTINGS = {
  title: '',
  tracks: [],
  loop: null,
  practice: {speed: 1, pitchSemitones: 0},
  metronome: {
    isOn: false,
    bpm: DEFAULT_BPM,
    beatTimesMs: null,
    beatMultiplier: 1,
  },
};
