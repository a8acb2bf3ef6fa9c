import {useState} from 'react';

/**
 * Selects the first track, then whichever the user picks or was added last.
 * After the selected take is deleted, `lastSelectedId` still names it, while
 * `selectedTrack` falls back to the first track.
 */
export function useTrackSelection(tracks) {
  const [lastSelectedId, selectTrack] = useState(tracks[0].id);
  const [previousTracks, setPreviousTracks] = useState(tracks);

  if (tracks.length !== previousTracks.length) {
    const addedTrack = tracks.find(
      track => !previousTracks.some(({id}) => id === track.id),
    );
    setPreviousTracks(tracks);
    selectTrack(addedTrack?.id ?? lastSelectedId);
  }

  const selectedTrack =
    tracks.find(({id}) => id === lastSelectedId) ?? tracks[0];
  return {selectedTrack, lastSelectedId, selectTrack};
}
