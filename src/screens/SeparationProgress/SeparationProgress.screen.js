import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import RunningSplit from '../../components/feature/separation/RunningSplit';
import StoppedSplit from '../../components/feature/separation/StoppedSplit';
import {ProjectStatus} from '../../constants/project';
import {Routes} from '../../navigator/config/routeName';
import {splitCancelled} from '../../stores/slices/projects';
import {isSplitting} from '../../stores/slices/projects/project';
import {selectProjectById} from '../../stores/slices/projects/selectors';
import {isRetryable} from '../../utils/projects/projectSummary';

export default function SeparationProgressScreen({navigation, route}) {
  const {projectId} = route.params;
  const dispatch = useDispatch();
  const project = useSelector(state => selectProjectById(state, projectId));
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isReady = project.status === ProjectStatus.Ready;

  useFocusEffect(
    useCallback(() => {
      if (isReady) {
        navigation.replace(Routes.Mixer, {projectId});
      }
    }, [isReady, navigation, projectId]),
  );

  function cancelSplit() {
    setIsConfirmingCancel(false);
    dispatch(splitCancelled({projectId}));
  }

  return (
    <Screen>
      <ScreenHeader title={project.title} />
      {isSplitting(project) && (
        <RunningSplit
          project={project}
          onCancel={() => setIsConfirmingCancel(true)}
        />
      )}
      {isRetryable(project) && <StoppedSplit project={project} />}
      <ConfirmDialog
        isOpen={isConfirmingCancel}
        title="Cancel this split?"
        message="Your recording stays in the Library, and you can start again later."
        cancelLabel="Keep going"
        confirmLabel="Cancel split"
        isDestructive
        onConfirm={cancelSplit}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
}
