/**
 * Registers the install if it is new. Inside a transaction this also locks its
 * row, which serialises the install's quota and limit checks.
 */
export async function upsertInstall(connection, installId) {
  await connection.query(
    `INSERT INTO installs (id) VALUES ($1)
     ON CONFLICT (id) DO UPDATE SET created_at = installs.created_at`,
    [installId],
  );
}

export function getUsage(connection, installId) {
  return connection.queryOne(
    `SELECT
       (SELECT count(*) FROM free_splits WHERE install_id = $1) AS free_splits_used,
       (SELECT count(*) FROM free_recordings WHERE install_id = $1) AS free_recordings_used,
       to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS period_start
     FROM installs WHERE id = $1`,
    [installId],
  );
}

export async function insertFreeSplit(connection, installId, jobId) {
  await connection.query(
    'INSERT INTO free_splits (install_id, job_id) VALUES ($1, $2)',
    [installId, jobId],
  );
}

export async function deleteFreeSplit(connection, jobId) {
  await connection.query('DELETE FROM free_splits WHERE job_id = $1', [jobId]);
}

export async function insertFreeRecording(connection, installId, trackId) {
  await connection.query(
    `INSERT INTO free_recordings (install_id, track_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [installId, trackId],
  );
}
