import {ProjectStatus} from '../../../constants/project';
import {POLLING_STATUSES, SPLITTING_STATUSES} from './project';
import {releaseServerResources} from './serverCleanup';

const {DRAFT, UPLOADING, QUEUED, DOWNLOADING, READY, FAILED, CANCELLED} =
  ProjectStatus;

/**
 * Creates a case reducer that applies only while the project exists and has
 * one of `sourceStatuses`, so a late action cannot revive a project.
 */
function createTransition(sourceStatuses, updateProject) {
  return (state, {payload}) => {
    const project = state.entities[payload.projectId];
    if (sourceStatuses.includes(project?.status)) {
      updateProject(project, payload, state);
    }
  };
}

function enterStatus(project, status) {
  project.status = status;
  project.progress = status === READY ? 100 : 0;
  project.errorCode = null;
  project.estimatedRemainingMs = null;
  project.isRetrying = false;
}

/**
 * The split state machine. Every payload carries `projectId`.
 *
 *   draft -> uploading -> queued <-> processing -> downloading -> ready
 *   any of the first five -> failed | cancelled
 *   failed | cancelled -> draft, or downloading when the job was kept
 */
export const splitTransitions = {
  uploadStarted: createTransition([DRAFT, UPLOADING], (project, {uploadId}) => {
    enterStatus(project, UPLOADING);
    project.uploadId = uploadId;
  }),

  transferProgressed: createTransition(
    [UPLOADING, DOWNLOADING],
    (project, {fraction}) => {
      project.progress = Math.floor(fraction * 100);
    },
  ),

  jobCreated: createTransition([UPLOADING], (project, payload) => {
    enterStatus(project, QUEUED);
    project.jobId = payload.jobId;
    project.jobCreatedAt = payload.createdAt;
    project.durationMs = payload.durationMs;
  }),

  jobProgressed: createTransition(POLLING_STATUSES, (project, {job}) => {
    project.status = job.state;
    project.progress = job.progress;
    project.estimatedRemainingMs = job.estimatedRemainingMs;
  }),

  jobFinished: createTransition(POLLING_STATUSES, project => {
    enterStatus(project, DOWNLOADING);
  }),

  retryingChanged: createTransition(
    SPLITTING_STATUSES,
    (project, {isRetrying}) => {
      project.isRetrying = isRetrying;
    },
  ),

  splitCompleted: createTransition([DOWNLOADING], (project, payload) => {
    enterStatus(project, READY);
    project.durationMs = payload.durationMs;
    project.analysis = payload.analysis;
  }),

  /** `reusable` names what a retry may keep: 'job', 'upload' or 'nothing'. */
  splitFailed: createTransition(
    SPLITTING_STATUSES,
    (project, {errorCode, reusable}, state) => {
      enterStatus(project, FAILED);
      project.errorCode = errorCode;
      if (reusable === 'nothing') {
        releaseServerResources(state, project);
      } else if (reusable === 'upload') {
        project.jobId = null;
      }
    },
  ),

  splitCancelled: createTransition(SPLITTING_STATUSES, (project, _, state) => {
    enterStatus(project, CANCELLED);
    releaseServerResources(state, project);
  }),

  splitRetried: createTransition([FAILED, CANCELLED], project => {
    enterStatus(project, project.jobId ? DOWNLOADING : DRAFT);
  }),
};
