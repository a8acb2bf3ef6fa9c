export async function insertStems(connection, jobId, stems) {
  for (const [sortIndex, stem] of stems.entries()) {
    const {type, audioPath, peaksPath, sizeBytes, sha256} = stem;
    await connection.query(
      `INSERT INTO stems (job_id, type, sort_index, audio_path, peaks_path, size_bytes, sha256)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [jobId, type, sortIndex, audioPath, peaksPath, sizeBytes, sha256],
    );
  }
}

export function listStems(connection, jobId) {
  return connection.query(
    'SELECT * FROM stems WHERE job_id = $1 ORDER BY sort_index',
    [jobId],
  );
}

export function findStem(connection, {installId, jobId, stemType}) {
  return connection.queryOne(
    `SELECT stems.* FROM stems JOIN jobs ON jobs.id = stems.job_id
     WHERE install_id = $1 AND job_id = $2 AND type = $3`,
    [installId, jobId, stemType],
  );
}

export async function markDownloaded(connection, {jobId, type}) {
  await connection.query(
    'UPDATE stems SET is_downloaded = true WHERE job_id = $1 AND type = $2',
    [jobId, type],
  );
}

export async function deleteStems(connection, jobId) {
  await connection.query('DELETE FROM stems WHERE job_id = $1', [jobId]);
}
