import {useState} from 'react';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import MicrophoneAccess from '../../components/feature/record/MicrophoneAccess';
import RecordWorkspace from '../../components/feature/record/RecordWorkspace';
import {useMicrophonePermission} from '../../hooks/record/useMicrophonePermission';
import {createProject} from '../../stores/slices/projects/project';
import {selectProjectById} from '../../stores/slices/projects/selectors';
import {selectSampleRate} from '../../stores/slices/settings/selectors';

export default function RecordScreen({route}) {
  const {projectId, startMs = 0} = route.params ?? {};
  const permissionStatus = useMicrophonePermission();
  const project = useSelector(state => selectProjectById(state, projectId));
  const sampleRate = useSelector(selectSampleRate);
  // A new recording is a take over an empty project that is never stored.
  const [emptyProject] = useState(() => createProject({sampleRate}));

  return (
    <Screen hasGlow={false}>
      {permissionStatus === 'granted' ? (
        <RecordWorkspace
          project={project ?? emptyProject}
          isNewRecording={!project}
          startMs={startMs}
        />
      ) : (
        <MicrophoneAccess status={permissionStatus} />
      )}
    </Screen>
  );
}
