import {createSelector, isAnyOf} from '@reduxjs/toolkit';
import {syncAccount} from '../slices/account/thunks';
import {appStarted} from '../slices/device';
import {selectIsForeground, selectIsOnline} from '../slices/device/selectors';
import {
  cleanupRequestSettled,
  jobCreated,
  splitCancelled,
  splitFailed,
} from '../slices/projects';
import {isSplitting, POLLING_STATUSES} from '../slices/projects/project';
import {
  selectCleanupRequests,
  selectProjects,
} from '../slices/projects/selectors';
import {runSplit} from './runSplit';
import {sendCleanupRequests} from './serverCleanup';
import {removeAllStaleFiles, removeStaleFiles} from './staleFiles';
import {createTaskPool} from './taskPool';

const CLEANUP_TASK_KEY = 'cleanup';

/**
 * The tasks that should be running: a project ID per split, and the cleanup
 * task. Transfers continue in the background while the system allows it;
 * polling does not.
 */
const selectTaskKeys = createSelector(
  [selectProjects, selectCleanupRequests, selectIsOnline, selectIsForeground],
  (projects, cleanupRequests, isOnline, isForeground) => {
    if (!isOnline) {
      return [];
    }
    const projectIds = projects
      .filter(isSplitting)
      .filter(({status}) => isForeground || !POLLING_STATUSES.includes(status))
      .map(project => project.id);
    return cleanupRequests.length > 0
      ? [...projectIds, CLEANUP_TASK_KEY]
      : projectIds;
  },
);

const createContext = ({dispatch, getState, extra}) => ({
  dispatch,
  getState,
  services: extra,
});

/**
 * Derives the running tasks from the state. Pausing aborts a task, and resuming
 * starts a new one from the persisted status, exactly as after a relaunch.
 */
function superviseTasks(startListening, context) {
  const setRunningKeys = createTaskPool(
    (key, signal) =>
      key === CLEANUP_TASK_KEY
        ? sendCleanupRequests({...context, signal})
        : runSplit({...context, signal}, key),
    error => context.services.diagnostics.reportError(error),
  );
  const updateTasks = () => setRunningKeys(selectTaskKeys(context.getState()));

  startListening({predicate: () => true, effect: updateTasks});
  updateTasks();
}

/** Runs splits, independently of any screen, from the moment the state has loaded. */
export function addSplitListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect: async (action, listenerApi) => {
      const context = createContext(listenerApi);
      superviseTasks(startListening, context);
      await removeAllStaleFiles(context);
    },
  });

  // Covers a split that was cancelled while paused, and so had no task.
  startListening({
    actionCreator: splitCancelled,
    effect: ({payload}, listenerApi) =>
      removeStaleFiles(createContext(listenerApi), payload.projectId),
  });

  // Each of these may have reserved or refunded a free split.
  startListening({
    matcher: isAnyOf(jobCreated, splitFailed, cleanupRequestSettled),
    effect: (action, {dispatch, getState}) => {
      if (selectCleanupRequests(getState()).length === 0) {
        dispatch(syncAccount());
      }
    },
  });
}
