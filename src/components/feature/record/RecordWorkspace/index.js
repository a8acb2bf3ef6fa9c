import {useDispatch, useSelector} from 'react-redux';
import {CAPTURED_PHASES} from '../../../../constants/recording';
import {useRecordingSession} from '../../../../hooks/record/useRecordingSession';
import {useTakeRecorder} from '../../../../hooks/record/useTakeRecorder';
import {recordingPreferencesChanged} from '../../../../stores/slices/recording';
import {
  selectNextTakeName,
  selectRecordingPreferences,
} from '../../../../stores/slices/recording/selectors';
import {formatPosition} from '../../../../utils/mixer/format';
import Notice from '../../../common/Notice';
import ScreenBody from '../../../common/ScreenBody';
import ScreenHeader from '../../../common/ScreenHeader';
import MicModelPicker from '../../MicModelPicker';
import InputCard from '../InputCard';
import PhaseBadge from '../PhaseBadge';
import RecordControls from '../RecordControls';
import RecordOptions from '../RecordOptions';
import SetupNotices from '../SetupNotices';
import TakeClock from '../TakeClock';

// A new recording becomes a project's source, with no mix to line up with.
const NEW_RECORDING_OVERRIDES = {micModelId: null, timingOffsetMs: 0};

/**
 * The Record screen once the microphone is allowed.
 *
 * @param {{project: object, isNewRecording: boolean, startMs: number}} props
 */
export default function RecordWorkspace({project, isNewRecording, startMs}) {
  const dispatch = useDispatch();
  const takeName = useSelector(state => selectNextTakeName(state, project.id));
  const preferences = {
    ...useSelector(selectRecordingPreferences),
    ...(isNewRecording && NEW_RECORDING_OVERRIDES),
  };
  const {micModelId, hasCountIn, timingOffsetMs} = preferences;
  const {session, phase, output, metronome} = useRecordingSession(
    project,
    preferences,
  );
  const recorder = useTakeRecorder(session, {
    projectId: isNewRecording ? null : project.id,
    sampleRate: project.sampleRate,
    startMs,
    micModelId,
    hasCountIn,
    timingOffsetMs,
  });
  const {hasTake, notice} = recorder;
  const changePreferences = changes =>
    dispatch(recordingPreferencesChanged(changes));
  const startVerb = CAPTURED_PHASES.includes(phase) ? 'started' : 'starts';
  const startText = `${startVerb} at ${formatPosition(startMs)}`;

  return (
    <>
      <ScreenHeader title="Record" exit="close">
        <PhaseBadge phase={phase} />
      </ScreenHeader>
      <ScreenBody
        footer={
          <>
            {notice && <Notice {...notice} />}
            <RecordControls phase={phase} recorder={recorder} />
          </>
        }>
        <TakeClock
          session={session}
          metronome={metronome}
          startMs={startMs}
          caption={
            isNewRecording ? 'New recording' : `${takeName} · ${startText}`
          }
        />
        <InputCard session={session} />
        <SetupNotices
          project={project}
          hasFeedbackRisk={preferences.isMonitoringOn && output === 'speaker'}
        />
        {!isNewRecording && (
          <MicModelPicker
            value={micModelId}
            disabled={hasTake}
            onChange={id => changePreferences({micModelId: id})}
          />
        )}
        <RecordOptions
          preferences={preferences}
          output={output}
          bpm={metronome.bpm}
          hasTiming={!isNewRecording}
          hasTake={hasTake}
          onChange={changePreferences}
        />
      </ScreenBody>
    </>
  );
}
