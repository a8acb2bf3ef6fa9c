// A preset is not stored. It is active whenever the mute and solo flags match.

/**
 * @typedef {object} Preset
 * @property {string} name
 * @property {(track: object) => object} getActiveFlags The flags that it requires.
 * @property {object} releasedVocalFlags What turning it off sets on the vocals.
 */

const isVocals = track => track.stemType === 'vocals';

/** @type {Preset} A muted take stays muted: it is probably a rejected attempt. */
export const KARAOKE = {
  name: 'Karaoke',
  getActiveFlags: track =>
    track.kind === 'stem'
      ? {muted: isVocals(track), solo: false}
      : {solo: false},
  releasedVocalFlags: {muted: false},
};

/** @type {Preset} */
export const VOCALS_ONLY = {
  name: 'Vocals only',
  getActiveFlags: track =>
    isVocals(track) ? {muted: false, solo: true} : {solo: false},
  releasedVocalFlags: {solo: false},
};

export function getAvailablePresets(tracks) {
  return tracks.some(isVocals) ? [KARAOKE, VOCALS_ONLY] : [];
}

export function isPresetActive(preset, tracks) {
  return tracks.every(track =>
    Object.entries(preset.getActiveFlags(track)).every(
      ([flag, value]) => track[flag] === value,
    ),
  );
}

/** @returns {Record<string, object>} The changes, by track ID, that toggle `preset`. */
export function getPresetToggleChanges(preset, tracks) {
  const entries = isPresetActive(preset, tracks)
    ? tracks
        .filter(isVocals)
        .map(track => [track.id, preset.releasedVocalFlags])
    : tracks.map(track => [track.id, preset.getActiveFlags(track)]);
  return Object.fromEntries(entries);
}
