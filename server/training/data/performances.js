// The recipe: which instruments play which parts through which effects.
import * as effects from './effects.js';
import {
  createSampledInstrument,
  createSoundFontInstrument,
  DRUM_KIT,
} from './library.js';
import * as parts from './parts.js';
import {playNotes} from './sampler.js';
import * as synthesizers from './synthesizers.js';

const listRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const RHYTHM_GUITAR = [
  parts.composeStrumming,
  parts.composeStrumming,
  parts.composeArpeggio,
  parts.composeArpeggio,
  parts.composeLead,
];
const ROCK_GUITAR = [
  parts.composeStrumming,
  parts.composeStrumming,
  parts.composePowerChords,
  parts.composeArpeggio,
  parts.composeLead,
  parts.composeLead,
];
const KEYS = [
  parts.composeChords,
  parts.composeChords,
  parts.composeTwoHands,
  parts.composeArpeggio,
  parts.composeMelody,
];
const SECTION = [
  parts.composeChords,
  parts.composeChords,
  parts.composeMelody,
  parts.composeLead,
];
const SYNTH = [
  parts.composeChords,
  parts.composeChords,
  parts.composeArpeggio,
  parts.composeMelody,
  parts.composeLead,
];

const ACOUSTIC = {composers: RHYTHM_GUITAR, pitchRange: [40, 76]};
const ELECTRIC = {
  composers: ROCK_GUITAR,
  pitchRange: [42, 82],
  amplifierProbability: 0.9,
  maxDrive: 25,
  pedalProbability: 0.15,
};
const ELECTRIC_KEYS = {
  composers: KEYS,
  amplifierProbability: 0.2,
  pedalProbability: 0.2,
};

const DEFAULT_FAMILY = {
  pitchRange: [42, 86],
  amplifierProbability: 0,
  maxDrive: 0.8,
  pedalProbability: 0,
  rotaryProbability: 0,
  maxReleaseSeconds: 0.06,
};

/**
 * Weighted instrument families for each label. A family plays General MIDI
 * `programs`, recorded `sampleSets` or a synthesizer.
 */
const FAMILIES = {
  guitar: [
    [20, {...ELECTRIC, sampleSets: ['guitar-electric']}],
    [
      7,
      {...ELECTRIC, sampleSets: ['guitar-acoustic'], amplifierProbability: 1},
    ],
    [20, {...ELECTRIC, programs: [25, 26, 27, 27, 27, 28]}],
    [
      8,
      {...ELECTRIC, programs: [29, 30], amplifierProbability: 0.5, maxDrive: 2},
    ],
    [20, {...ELECTRIC, createInstrument: synthesizers.createElectricString}],
    [
      14,
      {
        ...ACOUSTIC,
        sampleSets: ['guitar-acoustic', 'guitar-acoustic', 'guitar-nylon'],
      },
    ],
    [11, {...ACOUSTIC, programs: [24, 25, 25]}],
  ],
  other: [
    [7, {composers: KEYS, sampleSets: ['piano'], maxReleaseSeconds: 0.2}],
    [11, {composers: KEYS, programs: [0, 0, 1, 2, 3], maxReleaseSeconds: 0.2}],
    // Electric pianos, harpsichord and clavinet.
    [
      11,
      {...ELECTRIC_KEYS, programs: [4, 4, 5, 6, 7, 7], pitchRange: [38, 80]},
    ],
    // Mallets.
    [3, {composers: KEYS, programs: listRange(8, 14), pitchRange: [55, 90]}],
    // Organs, accordions and harmonica.
    [
      7,
      {
        ...ELECTRIC_KEYS,
        programs: [16, 17, 18, ...listRange(16, 23)],
        rotaryProbability: 0.3,
      },
    ],
    [
      9,
      {
        ...ELECTRIC_KEYS,
        createInstrument: synthesizers.createTonewheelOrgan,
        pitchRange: [50, 88],
        amplifierProbability: 0.4,
        maxDrive: 1.5,
        pedalProbability: 0,
        rotaryProbability: 0.85,
        maxReleaseSeconds: 0.015,
      },
    ],
    // Strings and choirs.
    [
      8,
      {
        composers: SECTION,
        programs: [40, 41, 42, 44, 45, 48, ...listRange(48, 54)],
        maxReleaseSeconds: 0.2,
      },
    ],
    // Brass, reeds and pipes.
    [
      12,
      {
        composers: SECTION,
        programs: [61, 61, 61, ...listRange(56, 75)],
        pitchRange: [48, 82],
      },
    ],
    [
      12,
      {
        composers: SECTION,
        sampleSets: [
          'violin',
          'cello',
          'trumpet',
          'trumpet',
          'trombone',
          'saxophone',
          'saxophone',
          'flute',
          'organ',
        ],
        pitchRange: [48, 80],
      },
    ],
    [
      1,
      {
        composers: [parts.composeArpeggio],
        sampleSets: ['harp'],
        maxReleaseSeconds: 0.3,
      },
    ],
    // Synth leads and pads, without the guitar-like "charang".
    [
      6,
      {
        composers: SYNTH,
        programs: [...listRange(80, 83), ...listRange(85, 95)],
        maxReleaseSeconds: 0.2,
      },
    ],
    [
      10,
      {
        composers: SYNTH,
        createInstrument: synthesizers.createSubtractiveSynth,
        pedalProbability: 0.15,
        maxReleaseSeconds: 0.2,
      },
    ],
    [3, {...ELECTRIC_KEYS, createInstrument: synthesizers.createFmSynth}],
  ],
  // What the first stage leaves behind of drums, bass and voice.
  bleed: [
    [
      3,
      {
        composers: [parts.composeArpeggio],
        programs: [DRUM_KIT],
        pitchRange: [36, 40],
        maxReleaseSeconds: 0.3,
      },
    ],
    [
      1,
      {
        composers: [parts.composeMelody],
        programs: listRange(32, 39),
        pitchRange: [28, 50],
      },
    ],
    [
      1,
      {
        composers: [parts.composeLead],
        programs: [52, 53, 54],
        pitchRange: [48, 74],
      },
    ],
  ],
};

function drawInstrument(random, family, soundFonts) {
  if (family.programs) {
    return createSoundFontInstrument(
      random,
      random.drawItem(soundFonts),
      random.drawItem(family.programs),
    );
  }
  if (family.sampleSets) {
    return createSampledInstrument(random, random.drawItem(family.sampleSets));
  }
  return family.createInstrument(random);
}

/** @param {[probability: number, effect: Function][]} chain */
function applyChain(random, input, chain) {
  return chain.reduce(
    (audio, [probability, applyEffect]) =>
      random.drawBoolean(probability) ? applyEffect(audio, random) : audio,
    input,
  );
}

function applyProduction(random, family, dry) {
  const drive = random.drawLogUniform(0.1, family.maxDrive);
  const mono = applyChain(random, dry, [
    [
      family.pedalProbability,
      random.drawItem([
        effects.applyWah,
        effects.applyPhaser,
        effects.applyTremolo,
      ]),
    ],
    [
      family.amplifierProbability,
      samples => effects.applyAmplifier(samples, random, drive),
    ],
    [0.8, effects.applyResonances],
    [0.3, effects.applyCompressor],
  ]);
  const stereo = random.drawBoolean(family.rotaryProbability)
    ? effects.applyRotarySpeaker(mono, random)
    : [mono, mono];
  return applyChain(random, stereo, [
    // A spaced pair of microphones.
    [
      0.2,
      channels =>
        channels.map(samples => effects.applyResonances(samples, random)),
    ],
    [0.12, effects.applyChorus],
    [0.15, effects.applyEcho],
    [0.75, effects.applyReverb],
  ]);
}

/**
 * Renders one instrument playing a random part.
 *
 * @param {import('../random.js').Random} random
 * @param {object} options
 * @param {'guitar' | 'other' | 'bleed'} options.label
 * @param {'training' | 'validation'} options.split Validation plays only its
 *   own SoundFonts, so that it shares no instrument with training.
 * @param {string[]} options.soundFonts
 * @param {number} options.seconds
 * @returns {Promise<Float32Array[]>} Left and right.
 */
export async function renderPerformance(
  random,
  {label, split, soundFonts, seconds},
) {
  const families = FAMILIES[label].filter(
    ([, {programs}]) => split === 'training' || programs,
  );
  const family = {...DEFAULT_FAMILY, ...random.drawWeighted(families)};
  const dry = await playNotes(random, {
    instrument: drawInstrument(random, family, soundFonts),
    notes: random.drawItem(family.composers)(
      random,
      seconds,
      family.pitchRange,
    ),
    releaseSeconds: random.drawLogUniform(0.008, family.maxReleaseSeconds),
    seconds,
  });
  return applyProduction(random, family, dry);
}
