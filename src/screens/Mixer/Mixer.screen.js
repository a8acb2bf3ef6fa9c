import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenBody from '../../components/common/ScreenBody';
import ScreenHeader from '../../components/common/ScreenHeader';
import MixerWorkspace from '../../components/feature/mixer/MixerWorkspace';
import {useQuotaGate} from '../../hooks/account/useQuotaGate';
import {Routes} from '../../navigator/config/routeName';
import {selectProjectById} from '../../stores/slices/projects/selectors';
import {selectProjectTracks} from '../../stores/slices/tracks/selectors';

export default function MixerScreen({navigation, route}) {
  const {projectId} = route.params;
  const project = useSelector(state => selectProjectById(state, projectId));
  const tracks = useSelector(state => selectProjectTracks(state, projectId));
  const runWithinQuota = useQuotaGate();

  function openRecord(startMs) {
    runWithinQuota('recording', () =>
      navigation.navigate(Routes.Record, {projectId, startMs}),
    );
  }

  if (!project || tracks.length === 0) {
    return (
      <Screen hasGlow={false}>
        <ScreenHeader title={project?.title} />
        <ScreenBody>
          <EmptyState
            icon="file-alert-outline"
            title="Nothing to mix"
            message="This project has no tracks. Import the song again.">
            <Button
              label="Back to Library"
              onPress={() => navigation.popToTop()}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen hasGlow={false} hasBottomInset={false}>
      <MixerWorkspace
        key={projectId}
        project={project}
        tracks={tracks}
        onRecord={openRecord}
        onExport={trackId =>
          navigation.navigate(Routes.Export, {projectId, trackId})
        }
      />
    </Screen>
  );
}
