import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {showToast} from '../../components/common/ToastHost';
import {Routes} from '../../navigator/config/routeName';
import {selectProjectById} from '../../stores/slices/projects/selectors';
import {recoverTakes} from '../../stores/slices/recording/thunks';
import {SAVE_FAILURE_NOTICE} from '../../utils/record/notices';

/**
 * Saves what was being recorded when the app last closed, and says so. Mount it
 * once, in the stack's first screen.
 */
export function useTakeRecovery() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    function presentTake({track, file}) {
      if (file) {
        navigation.dispatch(
          StackActions.push(Routes.Import, {file, source: 'recording'}),
        );
      }
      const project = selectProjectById(store.getState(), track?.projectId);
      showToast({
        tone: 'success',
        title: 'Recording recovered',
        message: project
          ? `It is in ${project.title} as ${track.name}.`
          : "It isn't saved in a project yet.",
      });
    }

    store.dispatch(recoverTakes()).then(({savedTakes, failureCount}) => {
      savedTakes.forEach(presentTake);
      if (failureCount > 0) {
        showToast(SAVE_FAILURE_NOTICE);
      }
    });
  }, [navigation, store]);
}
