import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {createRecordingSession} from '../../audio/recording/session';
import {RecordingPhase, StopReason} from '../../constants/recording';
import {useServices} from '../../context/ServicesContext';
import {selectIsForeground} from '../../stores/slices/device/selectors';
import {selectProjectTracks} from '../../stores/slices/tracks/selectors';
import {useProjectPlayer} from '../useProjectPlayer';
import {useAudioOutput} from './useAudioOutput';

/** Subscribes to one field of a session's state. */
export function useSessionField(session, fieldName) {
  return useSyncExternalStore(
    session.subscribe,
    () => session.getState()[fieldName],
  );
}

/**
 * Creates a session that plays `project` and monitors as the preferences say.
 * Losing focus or unmounting ends a take, which is then saved as usual.
 */
export function useRecordingSession(project, {isMonitoringOn, micModelId}) {
  const services = useServices();
  const tracks = useSelector(state => selectProjectTracks(state, project.id));
  const isForeground = useSelector(selectIsForeground);
  const output = useAudioOutput();
  const {player, metronome} = useProjectPlayer(project, tracks, {
    isRecording: true,
  });
  const [session] = useState(() =>
    createRecordingSession({services, player, sampleRate: project.sampleRate}),
  );
  const phase = useSessionField(session, 'phase');

  useEffect(() => session.observeSystem(), [session]);

  useEffect(() => {
    session.setMonitoring({
      // Through the speaker, the microphone would feed back.
      isOn: isMonitoringOn && output !== null && output !== 'speaker',
      micModelId,
    });
  }, [session, isMonitoringOn, output, micModelId]);

  // Only a take keeps the microphone open in the background.
  useEffect(() => {
    if (!isForeground && phase === RecordingPhase.Armed) {
      session.disarm();
    }
  }, [session, isForeground, phase]);

  useFocusEffect(
    useCallback(() => () => session.stop(StopReason.Interruption), [session]),
  );

  return {session, phase, output, metronome};
}
