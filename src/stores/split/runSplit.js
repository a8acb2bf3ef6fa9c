import {ApiError} from '../../api/client';
import {ProjectStatus} from '../../constants/project';
import {InsufficientSpaceError} from '../../utils/freeSpace';
import {retryingChanged, splitFailed} from '../slices/projects';
import {selectProjectById} from '../slices/projects/selectors';
import {retryWithBackoff} from './backoff';
import {pollJob} from './pollJob';
import {SplitError} from './SplitError';
import {removeStaleFiles} from './staleFiles';
import {storeStems} from './storeStems';
import {uploadSource} from './uploadSource';

const STEPS_BY_STATUS = {
  [ProjectStatus.Draft]: uploadSource,
  [ProjectStatus.Uploading]: uploadSource,
  [ProjectStatus.Queued]: pollJob,
  [ProjectStatus.Processing]: pollJob,
  [ProjectStatus.Downloading]: storeStems,
};

/**
 * @typedef {object} SplitContext
 * @property {object} services The thunk extra argument.
 * @property {() => object} getState
 * @property {AbortSignal} signal
 * @property {Function} dispatch Drops actions after an abort, so that a
 *   late result cannot reach a later run of the same project.
 * @property {(isRetrying: boolean) => void} onRetryingChange
 * @property {(apiFunction: Function, parameters: object) => Promise<*>} callApi
 *   Repeats the request after transient errors.
 */

/** @returns {SplitContext} */
function createSplitContext(taskContext, projectId) {
  const {services, signal} = taskContext;

  const dispatch = action =>
    signal.aborted ? undefined : taskContext.dispatch(action);

  const onRetryingChange = isRetrying =>
    dispatch(retryingChanged({projectId, isRetrying}));

  const callApi = (apiFunction, parameters) =>
    retryWithBackoff(
      () => apiFunction(services.apiClient, {...parameters, signal}),
      {signal, onRetryingChange},
    );

  return {...taskContext, dispatch, onRetryingChange, callApi};
}

function classifyError(error, project, diagnostics) {
  if (error instanceof SplitError) {
    return {errorCode: error.errorCode, reusable: error.reusable};
  }
  if (error instanceof ApiError) {
    return {
      errorCode: error.status === 404 ? 'expired' : error.errorCode,
      reusable: error.errorCode === 'quota_exceeded' ? 'upload' : 'nothing',
    };
  }
  const isJobDone = project.status === ProjectStatus.Downloading;
  if (error instanceof InsufficientSpaceError) {
    return {
      errorCode: 'insufficient_space',
      reusable: isJobDone ? 'job' : 'upload',
    };
  }
  diagnostics.reportError(error);
  return {errorCode: 'unexpected', reusable: isJobDone ? 'job' : 'nothing'};
}

/**
 * Advances a project from its persisted status. The caller aborts
 * `taskContext.signal` when the project finishes, fails or has to pause.
 */
export async function runSplit(taskContext, projectId) {
  const context = createSplitContext(taskContext, projectId);
  const {dispatch, getState, services, signal} = context;
  while (!signal.aborted) {
    const project = selectProjectById(getState(), projectId);
    try {
      await STEPS_BY_STATUS[project.status](context, project);
    } catch (error) {
      if (!signal.aborted) {
        const failure = classifyError(error, project, services.diagnostics);
        dispatch(splitFailed({projectId, ...failure}));
      }
    }
  }
  // A write that was in flight during a cancel or delete has settled by now.
  await removeStaleFiles(context, projectId);
}
