import {cancelJob, deleteJob} from '../../api/jobs';
import {deleteUpload} from '../../api/uploads';
import {throwIfAborted} from '../../utils/abort';
import {cleanupRequestSettled} from '../slices/projects';
import {selectCleanupRequests} from '../slices/projects/selectors';
import {retryWithBackoff} from './backoff';

const OPERATIONS = {
  cancelJob: (client, jobId, signal) => cancelJob(client, {jobId, signal}),
  deleteJob: (client, jobId, signal) => deleteJob(client, {jobId, signal}),
  deleteUpload: (client, uploadId, signal) =>
    deleteUpload(client, {uploadId, signal}),
};

/** Sends the persisted cancel and delete requests in order until none is left. */
export async function sendCleanupRequests({
  dispatch,
  getState,
  services,
  signal,
}) {
  while (selectCleanupRequests(getState()).length > 0) {
    const [request] = selectCleanupRequests(getState());
    const sendRequest = OPERATIONS[request.operation];
    // A relaunch must not find a project whose job has been deleted.
    await retryWithBackoff(services.flushState, {
      signal,
      shouldRetry: () => true,
    });
    try {
      await retryWithBackoff(
        () => sendRequest(services.apiClient, request.resourceId, signal),
        {signal},
      );
    } catch (error) {
      throwIfAborted(signal);
      // A refusal is final. 404 is the usual one: the resource is already gone.
      if (error.status !== 404) {
        services.diagnostics.reportError(error);
      }
    }
    dispatch(cleanupRequestSettled(request));
  }
}
