import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {createPlayer} from '../audio/playback/player';
import {useServices} from '../context/ServicesContext';
import {followsDetectedTempo, getMetronomeBpm} from '../utils/mixer/tempo';
import {useBeatTimes} from './useBeatTimes';

/**
 * Creates a player that follows a project's tracks and metronome. It frees the
 * audio output whenever the screen loses focus, and keeps its position.
 */
export function useProjectPlayer(project, tracks, {isRecording = false} = {}) {
  const services = useServices();
  const {sampleRate, title, metronomeOn, beatMultiplier} = project;
  const [player] = useState(() =>
    createPlayer({services, sampleRate, isRecording}),
  );
  const playerState = useSyncExternalStore(player.subscribe, player.getState);

  const beatTimesMs = useBeatTimes(project.id);
  const clickTimesMs = followsDetectedTempo(project) ? beatTimesMs : null;
  const bpm = getMetronomeBpm(project);
  const metronome = useMemo(
    () => ({isOn: metronomeOn, bpm, beatTimesMs: clickTimesMs, beatMultiplier}),
    [metronomeOn, bpm, clickTimesMs, beatMultiplier],
  );

  useEffect(() => {
    player.setTracks(tracks);
  }, [player, tracks]);
  useEffect(() => {
    player.setTitle(title);
  }, [player, title]);
  useEffect(() => {
    player.setMetronome(metronome);
  }, [player, metronome]);
  useFocusEffect(useCallback(() => () => player.release(), [player]));

  return {player, playerState, beatTimesMs, metronome};
}
