import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {createPlayer} from '../audio/playback/player';
import {useServices} from '../context/ServicesContext';
import {followsDetectedTempo, getMetronomeBpm} from '../utils/mixer/tempo';
import {useBeatTimes} from './useBeatTimes';

/**
 * Creates a player that follows a project's tracks and metronome. It frees the
 * audio output whenever the screen loses focus, and keeps its position.
 */
export function useProjectPlayer(project, tracks) {
  const services = useServices();
  const {sampleRate, title, metronomeOn, beatMultiplier} = project;
  const [player] = useState(() => createPlayer({services, sampleRate}));
  const playerState = useSyncExternalStore(player.subscribe, player.getState);

  const beatTimesMs = useBeatTimes(project.id);
  const clickTimesMs = followsDetectedTempo(project) ? beatTimesMs : null;
  const bpm = getMetronomeBpm(project);

  useEffect(() => {
    player.setTracks(tracks);
  }, [player, tracks]);
  useEffect(() => {
    player.setTitle(title);
  }, [player, title]);
  useEffect(() => {
    player.setMetronome({
      isOn: metronomeOn,
      bpm,
      beatTimesMs: clickTimesMs,
      beatMultiplier,
    });
  }, [player, metronomeOn, bpm, clickTimesMs, beatMultiplier]);
  useFocusEffect(useCallback(() => () => player.release(), [player]));

  return {player, playerState, beatTimesMs};
}
