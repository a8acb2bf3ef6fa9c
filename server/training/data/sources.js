import {readdirSync} from 'node:fs';
import {join} from 'node:path';

// Paths are relative to the `share` directory of the Debian packages. No
// SoundFont or recording serves both splits.
const SOUND_FONTS = {
  training: [
    'sounds/sf2/FluidR3_GM.sf2',
    'sounds/sf2/MuseScore_General_Full.sf2',
    'minuet/soundfonts/GeneralUser-v1.47.sf2',
    'sounds/sf2/A320U.sf2',
    'sounds/sf2/sf_GMbank.sf2',
  ],
  validation: ['sounds/sf2/TimGM6mb.sf2'],
};
const RECORDINGS = {
  guitar: [
    {directory: 'games/fretsonfire/data/songs', pattern: /guitar\.ogg$/},
    {directory: 'sonic-pi/samples', pattern: /^guit_/},
    {directory: 'scratch/Media/Sounds', pattern: /GuitarChords/},
  ],
  other: [
    {
      directory: 'games/wesnoth/1.16/data/core/music',
      pattern: /^(?!silence|victory|defeat).*\.ogg$/,
    },
    {directory: 'games/singularity/music', pattern: /\.ogg$/},
  ],
  bleed: [],
};
const VALIDATION_RECORDINGS =
  /\/(Feelings|chaos_god|guit_|GuitarChords|love_theme|knolls|vengeful|transience|Nebula|Coherence)/;

export function listSoundFonts(shareDirectory, split) {
  return SOUND_FONTS[split].map(name => join(shareDirectory, name));
}

/** @param {'guitar' | 'other'} label */
export function listRecordings(shareDirectory, split, label) {
  return RECORDINGS[label]
    .flatMap(({directory, pattern}) =>
      readdirSync(join(shareDirectory, directory), {recursive: true})
        .filter(name => pattern.test(name))
        .map(name => join(directory, name)),
    )
    .filter(
      path => VALIDATION_RECORDINGS.test(path) === (split === 'validation'),
    )
    .sort()
    .map(path => join(shareDirectory, path));
}
