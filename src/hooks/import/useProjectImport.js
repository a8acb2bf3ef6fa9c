import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {UnreadableAudioError} from '../../audio/import';
import {showToast} from '../../components/common/ToastHost';
import {useServices} from '../../context/ServicesContext';
import {importProject} from '../../stores/slices/projects/thunks';
import {UNREADABLE_FILE_PROBLEM} from '../../utils/projects/importProblems';
import {getProjectRoute} from '../../utils/projects/projectRoute';

const SAVE_PROBLEM = {
  title: "Couldn't save this project",
  message: 'Check that your phone has free space, then try again.',
};

/**
 * Creates a project and replaces the current screen with it. Leaving the screen
 * aborts the import.
 *
 * @returns {{startImport: (options: object) => Promise<void>, percent: number | null}}
 *   `options` are those of `importProject`; `percent` is null while idle.
 */
export function useProjectImport() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {diagnostics} = useServices();
  const [percent, setPercent] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFailure(error) {
    if (error instanceof UnreadableAudioError) {
      showToast({tone: 'error', ...UNREADABLE_FILE_PROBLEM});
    } else {
      diagnostics.reportError(error);
      showToast({tone: 'error', ...SAVE_PROBLEM});
    }
  }

  function openProject(project) {
    navigation.dispatch({
      ...StackActions.replace(getProjectRoute(project), {
        projectId: project.id,
      }),
      // Without a target the top screen is replaced, which can be a shared file's.
      target: navigation.getState().key,
    });
  }

  async function startImport(options) {
    // A second tap can arrive before the button has rendered as busy.
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const onProgress = fraction => setPercent(Math.floor(fraction * 100));
    setPercent(0);
    try {
      const project = await dispatch(
        importProject({...options, onProgress, signal}),
      );
      if (!signal.aborted) {
        openProject(project);
      }
    } catch (error) {
      controllerRef.current = null;
      setPercent(null);
      if (!signal.aborted) {
        reportFailure(error);
      }
    }
  }

  return {startImport, percent};
}
