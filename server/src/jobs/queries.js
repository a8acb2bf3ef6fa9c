export function insertJob(connection, upload, {mode, sampleRate, audioType}) {
  return connection.queryOne(
    `INSERT INTO jobs (install_id, upload_id, duration_ms, mode, sample_rate, audio_type)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
    [
      upload.installId,
      upload.id,
      upload.durationMs,
      mode,
      sampleRate,
      audioType,
    ],
  );
}

export function findJob(connection, jobId) {
  return connection.queryOne('SELECT * FROM jobs WHERE id = $1', [jobId]);
}

/** Every change of state to a job or its tasks takes this lock first. */
export function lockJob(transaction, jobId) {
  return transaction.queryOne('SELECT * FROM jobs WHERE id = $1 FOR UPDATE', [
    jobId,
  ]);
}

export function findEquivalentJob(connection, request) {
  return connection.queryOne(
    `SELECT * FROM jobs
     WHERE upload_id = $1 AND mode = $2 AND sample_rate = $3 AND audio_type = $4
       AND state <> 'failed'`,
    [request.uploadId, request.mode, request.sampleRate, request.audioType],
  );
}

export function lockJobsOfUpload(transaction, uploadId) {
  return transaction.query(
    'SELECT * FROM jobs WHERE upload_id = $1 FOR UPDATE',
    [uploadId],
  );
}

export async function listJobIdsInStates(connection, states) {
  const rows = await connection.query(
    'SELECT id FROM jobs WHERE state = ANY($1)',
    [states],
  );
  return rows.map(row => row.id);
}

export function lockJobsOlderThan(transaction, ageMs, states) {
  return transaction.query(
    `SELECT * FROM jobs
     WHERE created_at <= now() - $1 * interval '1 ms' AND state = ANY($2)
     FOR UPDATE SKIP LOCKED`,
    [ageMs, states],
  );
}

export async function markProcessing(connection, jobId) {
  await connection.query("UPDATE jobs SET state = 'processing' WHERE id = $1", [
    jobId,
  ]);
}

/** Never lowers the progress, also when a range is repeated. */
export async function updateProgress(connection, jobId, maxProgress) {
  await connection.query(
    `UPDATE jobs SET progress = greatest(progress, (
       SELECT floor(avg(tasks.progress) * $2) FROM tasks WHERE job_id = $1 AND kind = 'range'
     ))
     WHERE id = $1`,
    [jobId, maxProgress],
  );
}

export async function markDone(connection, jobId, analysis) {
  await connection.query(
    "UPDATE jobs SET state = 'done', progress = 100, analysis = $2 WHERE id = $1",
    [jobId, analysis],
  );
}

export function markFailed(connection, jobId, error) {
  return connection.queryOne(
    `UPDATE jobs SET state = 'failed', error = $2, analysis = NULL
     WHERE id = $1 RETURNING *`,
    [jobId, error],
  );
}

export async function deleteJob(connection, jobId) {
  await connection.query('DELETE FROM jobs WHERE id = $1', [jobId]);
}
