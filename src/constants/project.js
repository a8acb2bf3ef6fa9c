export const MAX_TITLE_LENGTH = 80;

export const ProjectStatus = Object.freeze({
  DRAFT: 'draft',
  UPLOADING: 'uploading',
  QUEUED: 'queued',
  PROCESSING: 'processing',
  DOWNLOADING: 'downloading',
  READY: 'ready',
  FAILED: 'failed',
  CANCELLED: 'cancelled',
});

export const SplitMode = Object.freeze({
  FULL: 'full',
  VOCALS: 'vocals',
  NONE: 'none',
});

export const AudioType = Object.freeze({MUSIC: 'music', SPEECH: 'speech'});

/** The stems that each split mode produces, in lane order. */
export const STEM_TYPES_BY_SPLIT_MODE = Object.freeze({
  [SplitMode.FULL]: ['vocals', 'drums', 'bass', 'guitar', 'other'],
  [SplitMode.VOCALS]: ['vocals', 'instrumental'],
  [SplitMode.NONE]: [],
});
