import {getProjectDirectory} from '../../../audio/files';
import {DEFAULT_MIX_SETTINGS} from '../../../constants/mix';
import {AudioType, ProjectStatus, SplitMode} from '../../../constants/project';
import {createId} from '../../../utils/ids';
import {getFileExtension} from '../../../utils/projects/titles';

/**
 * @typedef {object} ProjectFields
 * @property {string} id
 * @property {string} title
 * @property {string} createdAt ISO 8601.
 * @property {string} updatedAt ISO 8601; the last edit of the project or a track.
 * @property {number} durationMs Of the source; a take can end later.
 * @property {number} sampleRate Of every track file.
 * @property {string} sourceFile Relative to the documents directory.
 * @property {number} sourceSizeBytes
 * @property {'full' | 'vocals' | 'none'} splitMode
 * @property {'music' | 'speech'} audioType
 * @property {string} status A ProjectStatus value.
 * @property {number} progress 0 to 100, within the current status.
 * @property {string | null} errorCode Set while the status is `failed`.
 * @property {string | null} uploadId
 * @property {string | null} jobId
 * @property {string | null} jobCreatedAt ISO 8601; the start of the job timeout.
 * @property {Record<string, string>} stemTrackIds By stem type. Assigned with the
 *   job, so that an interrupted download finds the stems it has stored.
 * @property {number | null} estimatedRemainingMs The server's latest estimate.
 * @property {boolean} isRetrying A request of the split failed and is backing off.
 * @property {boolean} isRestoringStems The split replaces the missing stem files
 *   of a project that was ready. Device backups leave stems out.
 * @property {{bpm: ?number, key: ?object} | null} analysis
 */

/** @typedef {ProjectFields & import('../../../constants/mix').MixSettings} Project */

/** The statuses in which the split state machine has work to do, in order. */
export const SPLITTING_STATUSES = [
  ProjectStatus.Draft,
  ProjectStatus.Uploading,
  ProjectStatus.Queued,
  ProjectStatus.Processing,
  ProjectStatus.Downloading,
];

/** The statuses in which the server works and the app only polls. */
export const POLLING_STATUSES = [
  ProjectStatus.Queued,
  ProjectStatus.Processing,
];

/** @param {Project} project */
export function isSplitting(project) {
  return SPLITTING_STATUSES.includes(project.status);
}

/** The user's file name never becomes part of a path; only its extension does. */
export function getSourceFile(projectId, originalPath = '') {
  const extension = getFileExtension(originalPath) || 'audio';
  return `${getProjectDirectory(projectId)}/source.${extension}`;
}

/**
 * @param {Partial<Project>} fields
 * @returns {Project}
 */
export function createProject({id = createId(), ...fields}) {
  const createdAt = new Date().toISOString();
  return {
    id,
    title: 'Untitled',
    createdAt,
    updatedAt: createdAt,
    durationMs: 0,
    sampleRate: 44100,
    sourceFile: getSourceFile(id),
    sourceSizeBytes: 0,
    splitMode: SplitMode.Full,
    audioType: AudioType.Music,
    status: ProjectStatus.Draft,
    progress: 0,
    errorCode: null,
    uploadId: null,
    jobId: null,
    jobCreatedAt: null,
    stemTrackIds: {},
    estimatedRemainingMs: null,
    isRetrying: false,
    isRestoringStems: false,
    analysis: null,
    ...DEFAULT_MIX_SETTINGS,
    ...fields,
  };
}
