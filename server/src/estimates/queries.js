// Enough for every kind and length of task to keep recent samples.
const MAX_TIMING_COUNT = 500;

export async function insertTiming(connection, timing) {
  await connection.query(
    'INSERT INTO task_timings (kind, audio_type, audio_ms, work_ms) VALUES ($1, $2, $3, $4)',
    [timing.kind, timing.audioType, timing.audioMs, timing.workMs],
  );
}

/** Newest first. */
export function listTimings(connection) {
  return connection.query('SELECT * FROM task_timings ORDER BY id DESC');
}

/** Oldest job first. */
export function listUnfinishedTasks(connection) {
  return connection.query(
    `SELECT job_id, kind, audio_type, audio_ms, priority, tasks.state, tasks.progress
     FROM tasks JOIN jobs ON jobs.id = tasks.job_id
     WHERE tasks.state <> 'done' ORDER BY jobs.created_at`,
  );
}

export async function upsertWorker(connection, {id, concurrency}, lifetimeMs) {
  await connection.query(
    `INSERT INTO workers (id, concurrency, expires_at) VALUES ($1, $2, now() + $3 * interval '1 ms')
     ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`,
    [id, concurrency, lifetimeMs],
  );
}

/** Assumes one worker while none is running. */
export function getCapacity(connection) {
  return connection.queryOne(
    `SELECT greatest(count(*), 1) AS worker_count, coalesce(max(concurrency), 1) AS concurrency
     FROM workers WHERE expires_at > now()`,
  );
}

export async function deleteStaleStatistics(connection) {
  await connection.query('DELETE FROM workers WHERE expires_at <= now()');
  await connection.query(
    'DELETE FROM task_timings WHERE id <= (SELECT max(id) FROM task_timings) - $1',
    [MAX_TIMING_COUNT],
  );
}
