import {useEffect, useMemo} from 'react';
import {useStore} from 'react-redux';
import {closeMixHistory, editMix} from '../../stores/slices/mixHistory/thunks';
import {selectProjectTracks} from '../../stores/slices/tracks/selectors';

/**
 * A gesture previews its values in the player alone and makes one edit when it
 * ends, so each gesture is one store update and one undo step.
 *
 * @typedef {object} MixEditor
 * @property {(label: string, settings: object) => void} editSettings
 * @property {(label: string, changesByTrackId: object) => void} editTracks
 * @property {(track: object, subject: string, changes: object) => void} editTrack
 * @property {(track: object, changes: object) => void} previewTrack
 */

/** @returns {MixEditor} The undo history lasts until the caller unmounts. */
export function useMixEditor(projectId, player) {
  const store = useStore();

  useEffect(
    () => () => {
      store.dispatch(closeMixHistory(projectId));
    },
    [store, projectId],
  );

  return useMemo(() => {
    const dispatchEdit = edit => store.dispatch(editMix(projectId, edit));
    return {
      editSettings: (label, settings) => dispatchEdit({label, settings}),
      editTracks: (label, tracks) => dispatchEdit({label, tracks}),
      editTrack: ({id, name}, subject, changes) =>
        dispatchEdit({label: `${name} ${subject}`, tracks: {[id]: changes}}),
      previewTrack({id}, changes) {
        const tracks = selectProjectTracks(store.getState(), projectId);
        player.setTracks(
          tracks.map(track =>
            track.id === id ? {...track, ...changes} : track,
          ),
        );
      },
    };
  }, [store, projectId, player]);
}
