export const ProjectStatus = {
  Draft: 'draft',
  Uploading: 'uploading',
  Queued: 'queued',
  Processing: 'processing',
  Downloading: 'downloading',
  Ready: 'ready',
  Failed: 'failed',
  Cancelled: 'cancelled',
};

/** The statuses of a split that has no job yet. */
export const UPLOAD_STATUSES = [ProjectStatus.Draft, ProjectStatus.Uploading];

export const SplitMode = {
  Full: 'full',
  Vocals: 'vocals',
  None: 'none',
};

export const AudioType = {Music: 'music', Speech: 'speech'};

/** The stems that each split mode produces, in lane order. */
export const STEM_TYPES_BY_SPLIT_MODE = {
  [SplitMode.Full]: ['vocals', 'drums', 'bass', 'guitar', 'other'],
  [SplitMode.Vocals]: ['vocals', 'instrumental'],
  [SplitMode.None]: [],
};
