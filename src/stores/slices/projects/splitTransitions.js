import {
  ProjectStatus,
  SplitMode,
  STEM_TYPES_BY_SPLIT_MODE,
  UPLOAD_STATUSES,
} from '../../../constants/project';
import {POLLING_STATUSES, SPLITTING_STATUSES} from './project';
import {releaseServerResources} from './serverCleanup';

const {Draft, Uploading, Queued, Downloading, Ready, Failed, Cancelled} =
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
  project.progress = status === Ready ? 100 : 0;
  project.errorCode = null;
  project.estimatedRemainingMs = null;
  project.isRetrying = false;
  project.isRestoringStems &&= status !== Ready;
}

function hasRequestedLastStem({status, progress, splitMode}) {
  const stemCount = STEM_TYPES_BY_SPLIT_MODE[splitMode].length;
  return (
    status === Downloading && progress >= Math.floor(100 - 100 / stemCount)
  );
}

/**
 * The split state machine. Every payload carries `projectId`.
 *
 *   draft -> uploading -> queued <-> processing -> downloading -> ready
 *   any of the first five -> failed | cancelled
 *   failed | cancelled -> draft, or downloading when the job was kept
 *   failed | cancelled -> ready, with the original as the only track
 *   ready -> draft, to restore missing stems; cancelling that returns to ready
 */
export const splitTransitions = {
  uploadStarted: createTransition(UPLOAD_STATUSES, (project, {uploadId}) => {
    enterStatus(project, Uploading);
    project.uploadId = uploadId;
  }),

  transferProgressed: createTransition(
    [Uploading, Downloading],
    (project, {fraction}) => {
      project.progress = Math.floor(fraction * 100);
    },
  ),

  jobCreated: createTransition([Uploading], (project, payload) => {
    enterStatus(project, Queued);
    project.jobId = payload.jobId;
    project.jobCreatedAt = payload.createdAt;
    project.stemTrackIds = payload.stemTrackIds;
    project.durationMs = payload.durationMs;
  }),

  jobProgressed: createTransition(POLLING_STATUSES, (project, {job}) => {
    project.status = job.state;
    project.progress = job.progress;
    project.estimatedRemainingMs = job.estimatedRemainingMs;
  }),

  jobFinished: createTransition(POLLING_STATUSES, project => {
    enterStatus(project, Downloading);
  }),

  retryingChanged: createTransition(
    SPLITTING_STATUSES,
    (project, {isRetrying}) => {
      project.isRetrying = isRetrying;
    },
  ),

  splitCompleted: createTransition([Downloading], (project, payload, state) => {
    enterStatus(project, Ready);
    releaseServerResources(state, project);
    project.durationMs = payload.durationMs;
    project.analysis = payload.analysis;
  }),

  /** `reusable` names what a retry may keep: 'job', 'upload' or 'nothing'. */
  splitFailed: createTransition(
    SPLITTING_STATUSES,
    (project, {errorCode, reusable}, state) => {
      enterStatus(project, Failed);
      project.errorCode = errorCode;
      if (reusable === 'nothing') {
        releaseServerResources(state, project);
      } else if (reusable === 'upload') {
        project.jobId = null;
      }
    },
  ),

  splitCancelled: createTransition(
    [...SPLITTING_STATUSES, Failed],
    (project, _, state) => {
      // The server refunds nothing once it has sent every stem. Keeping such a
      // job lets a retry finish without a second free split.
      if (project.isRestoringStems || !hasRequestedLastStem(project)) {
        releaseServerResources(state, project);
      }
      enterStatus(project, project.isRestoringStems ? Ready : Cancelled);
    },
  ),

  stemRestoreRequested: createTransition([Ready], project => {
    enterStatus(project, Draft);
    project.isRestoringStems = true;
  }),

  splitSkipped: createTransition([Failed, Cancelled], (project, _, state) => {
    releaseServerResources(state, project);
    enterStatus(project, Ready);
    project.splitMode = SplitMode.None;
  }),

  splitRetried: createTransition([Failed, Cancelled], project => {
    enterStatus(project, project.jobId ? Downloading : Draft);
  }),
};
