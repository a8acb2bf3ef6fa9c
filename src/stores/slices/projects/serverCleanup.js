import {ProjectStatus} from '../../../constants/project';

/**
 * A request that is persisted until the server has answered it, so that it
 * survives going offline and outlives its project.
 *
 * @typedef {object} CleanupRequest
 * @property {'cancelJob' | 'deleteJob' | 'deleteUpload'} operation
 * @property {string} resourceId
 */

/**
 * Case-reducer helper: queues the removal of everything that the server holds
 * for `project`, and detaches the project from it.
 */
export function releaseServerResources(state, project) {
  const {jobId, uploadId, status} = project;
  const enqueue = (operation, resourceId) =>
    state.cleanupRequests.push({operation, resourceId});

  // The job may have finished since the last poll. Cancelling it then refunds
  // the free split, which deleting does not.
  if (jobId && status !== ProjectStatus.Ready) {
    enqueue('cancelJob', jobId);
  }
  if (jobId) {
    enqueue('deleteJob', jobId);
  }
  // This also cancels a job whose creation response never arrived.
  if (uploadId) {
    enqueue('deleteUpload', uploadId);
  }
  project.jobId = null;
  project.uploadId = null;
}
