import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../../components/common/ToastHost';
import {useServices} from '../../context/ServicesContext';
import {Routes} from '../../navigator/config/routeName';
import {UNREADABLE_FILE_PROBLEM} from '../../utils/projects/importProblems';

/**
 * Opens Import for audio that another app shares. Mount it once, in the stack's
 * first screen. Each file gets its own screen, so it replaces no unsaved work.
 */
export function useIncomingFiles() {
  const navigation = useNavigation();
  const {incomingFiles} = useServices();

  useEffect(
    () =>
      incomingFiles.subscribe(
        file =>
          navigation.dispatch(
            StackActions.push(Routes.Import, {file, source: 'shared'}),
          ),
        () => showToast({tone: 'error', ...UNREADABLE_FILE_PROBLEM}),
      ),
    [incomingFiles, navigation],
  );
}
