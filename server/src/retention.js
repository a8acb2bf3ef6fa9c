const HOUR_MS = 60 * 60 * 1000;

/** No audio stays on the server longer than this. */
export const RETENTION_MS = 24 * HOUR_MS;

export const JOB_TIMEOUT_MS = 2 * HOUR_MS;

/** Lets a job that starts at the last moment end within RETENTION_MS. */
export const UPLOAD_LIFETIME_MS = RETENTION_MS - JOB_TIMEOUT_MS;
