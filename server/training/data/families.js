// The recipe: which instruments play which parts through which effects.
import {DRUM_KIT} from './library.js';
import * as parts from './parts.js';
import * as synthesizers from './synthesizers.js';

/**
 * @typedef {object} Family Overrides DEFAULT_FAMILY. Its sound comes from one
 *   of `programs`, `sampleSets` and `createInstrument`.
 * @property {number} weight Relative frequency within its label.
 * @property {[weight: number, compose: Function][]} composers
 * @property {number[]} [programs] Zero-based General MIDI programs. A repeated
 *   entry is drawn more often, here and in `sampleSets`.
 * @property {string[]} [sampleSets]
 * @property {Function} [createInstrument]
 */
export const DEFAULT_FAMILY = {
  pitchRange: [42, 86],
  maxReleaseSeconds: 0.06,
  maxPitchError: 0.02,
  maxAttackNoise: 0.5,
  pedalProbability: 0,
  amplifierProbability: 0,
  maxDrive: 0.8,
  rotaryProbability: 0,
};

const listRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const ACOUSTIC_GUITAR = {
  composers: [
    [4, parts.composeStrumming],
    [3, parts.composeArpeggio],
    [1, parts.composeRiff],
    [1, parts.composeLead],
  ],
  pitchRange: [40, 76],
  maxPitchError: 0.1,
  maxAttackNoise: 1.5,
};
const ELECTRIC_GUITAR = {
  composers: [
    [4, parts.composeStrumming],
    [2, parts.composePowerChords],
    [2, parts.composeArpeggio],
    [2, parts.composeRiff],
    [3, parts.composeLead],
  ],
  pitchRange: [42, 82],
  maxPitchError: 0.14,
  maxAttackNoise: 1,
  pedalProbability: 0.15,
  amplifierProbability: 0.9,
  maxDrive: 15,
};
const KEYBOARD = {
  composers: [
    [4, parts.composeChords],
    [3, parts.composeTwoHands],
    [1, parts.composeArpeggio],
    [1, parts.composeRiff],
    [1, parts.composeMelody],
  ],
};
const PIANO = {...KEYBOARD, maxReleaseSeconds: 0.25};
const ELECTRIC_KEYBOARD = {
  ...KEYBOARD,
  amplifierProbability: 0.2,
  pedalProbability: 0.2,
};
const SECTION = {
  composers: [
    [5, parts.composeChords],
    [2, parts.composeMelody],
    [2, parts.composeLead],
    [1, parts.composeRiff],
  ],
  pitchRange: [48, 82],
  maxPitchError: 0.2,
};
const SYNTH = {
  composers: [...SECTION.composers, [2, parts.composeArpeggio]],
  maxReleaseSeconds: 0.2,
  pedalProbability: 0.15,
};

/** @type {Record<'guitar' | 'other' | 'bleed', Record<string, Family>>} */
export const FAMILIES = {
  guitar: {
    recordedElectric: {
      ...ELECTRIC_GUITAR,
      weight: 15,
      sampleSets: ['guitar-electric'],
    },
    amplifiedAcoustic: {
      ...ELECTRIC_GUITAR,
      weight: 5,
      sampleSets: ['guitar-acoustic'],
    },
    cleanElectric: {
      ...ELECTRIC_GUITAR,
      weight: 27,
      programs: [25, 26, 26, 27, 27, 27, 28],
    },
    distortedElectric: {
      ...ELECTRIC_GUITAR,
      weight: 8,
      programs: [29, 30],
      amplifierProbability: 0.5,
      maxDrive: 2,
    },
    modeledElectric: {
      ...ELECTRIC_GUITAR,
      weight: 16,
      createInstrument: synthesizers.createElectricString,
    },
    recordedAcoustic: {
      ...ACOUSTIC_GUITAR,
      weight: 12,
      sampleSets: ['guitar-acoustic', 'guitar-acoustic', 'guitar-nylon'],
    },
    acoustic: {...ACOUSTIC_GUITAR, weight: 17, programs: [24, 25, 25]},
  },
  other: {
    recordedPiano: {...PIANO, weight: 5, sampleSets: ['piano']},
    piano: {...PIANO, weight: 14, programs: [0, 0, 1, 2, 3]},
    electricPiano: {...ELECTRIC_KEYBOARD, weight: 6, programs: [4, 4, 5]},
    harpsichordAndClavinet: {
      ...ELECTRIC_KEYBOARD,
      weight: 5,
      programs: [6, 7, 7],
      pitchRange: [38, 78],
    },
    mallets: {
      ...KEYBOARD,
      weight: 3,
      programs: listRange(8, 14),
      pitchRange: [55, 90],
    },
    organsAndFreeReeds: {
      ...ELECTRIC_KEYBOARD,
      weight: 8,
      programs: [16, 17, 18, ...listRange(16, 23)],
      rotaryProbability: 0.3,
    },
    tonewheelOrgan: {
      ...KEYBOARD,
      weight: 8,
      createInstrument: synthesizers.createTonewheelOrgan,
      pitchRange: [50, 88],
      maxReleaseSeconds: 0.015,
      amplifierProbability: 0.4,
      maxDrive: 1.5,
      rotaryProbability: 0.85,
    },
    stringsAndChoirs: {
      ...SECTION,
      weight: 9,
      programs: [40, 41, 42, 44, 45, 48, ...listRange(48, 54)],
      maxReleaseSeconds: 0.2,
    },
    winds: {
      ...SECTION,
      weight: 13,
      programs: [61, 61, 61, ...listRange(56, 75)],
    },
    recordedStrings: {...SECTION, weight: 3, sampleSets: ['violin', 'cello']},
    recordedBrass: {
      ...SECTION,
      weight: 7,
      sampleSets: ['trumpet', 'trombone', 'saxophone'],
    },
    recordedPipes: {...SECTION, weight: 2, sampleSets: ['flute', 'organ']},
    harp: {...PIANO, weight: 1, sampleSets: ['harp']},
    // Program 84 imitates a guitar.
    synthPresets: {
      ...SYNTH,
      weight: 6,
      programs: [...listRange(80, 83), ...listRange(85, 95)],
    },
    subtractiveSynth: {
      ...SYNTH,
      weight: 8,
      createInstrument: synthesizers.createSubtractiveSynth,
    },
    fmSynth: {
      ...ELECTRIC_KEYBOARD,
      weight: 2,
      createInstrument: synthesizers.createFmSynth,
    },
  },
  // What the first stage leaves behind of its other three stems.
  bleed: {
    drums: {
      weight: 3,
      composers: [[1, parts.composeArpeggio]],
      programs: [DRUM_KIT],
      pitchRange: [36, 40],
      maxReleaseSeconds: 0.3,
    },
    bass: {
      weight: 1,
      composers: [[1, parts.composeMelody]],
      programs: listRange(32, 39),
      pitchRange: [28, 50],
    },
    voice: {
      weight: 1,
      composers: [[1, parts.composeLead]],
      programs: [52, 53, 54],
      pitchRange: [48, 74],
    },
  },
};
