import {isTrackAudible} from '../../audio/graph/trackSettings';
import {
  getAvailablePresets,
  getPresetToggleChanges,
  isPresetActive,
  KARAOKE,
  VOCALS_ONLY,
} from './presets';

function createTracks(flagsById = {}) {
  return [
    {id: 'vocals', kind: 'stem', stemType: 'vocals'},
    {id: 'bass', kind: 'stem', stemType: 'bass'},
    {id: 'take', kind: 'recording', stemType: null},
  ].map(track => ({
    muted: false,
    solo: false,
    ...track,
    ...flagsById[track.id],
  }));
}

function togglePreset(preset, tracks) {
  const changes = getPresetToggleChanges(preset, tracks);
  return tracks.map(track => ({...track, ...changes[track.id]}));
}

const listAudibleIds = tracks =>
  tracks.filter(track => isTrackAudible(track, tracks)).map(({id}) => id);

test('Karaoke clears the solos and stem mutes that contradict it', () => {
  const tracks = createTracks({vocals: {solo: true}, bass: {muted: true}});
  expect(listAudibleIds(togglePreset(KARAOKE, tracks))).toEqual([
    'bass',
    'take',
  ]);
});

test('Karaoke leaves a muted take muted', () => {
  const tracks = createTracks({take: {muted: true}});
  expect(listAudibleIds(togglePreset(KARAOKE, tracks))).toEqual(['bass']);
});

test('Vocals only replaces Karaoke', () => {
  const tracks = togglePreset(
    VOCALS_ONLY,
    togglePreset(KARAOKE, createTracks()),
  );
  expect(listAudibleIds(tracks)).toEqual(['vocals']);
  expect(isPresetActive(KARAOKE, tracks)).toBe(false);
});

test.each([KARAOKE, VOCALS_ONLY])('a second toggle turns $name off', preset => {
  expect(togglePreset(preset, togglePreset(preset, createTracks()))).toEqual(
    createTracks(),
  );
});

test('a project without a vocal stem has no presets', () => {
  expect(getAvailablePresets([{kind: 'original', stemType: null}])).toEqual([]);
});
