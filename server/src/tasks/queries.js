export function insertTasks(connection, jobId, plannedTasks) {
  return connection.query(
    `INSERT INTO tasks (job_id, kind, range, audio_ms, priority)
     SELECT $1, kind, range, "audioMs", priority
     FROM jsonb_to_recordset($2) AS (kind text, range jsonb, "audioMs" bigint, priority integer)
     RETURNING *`,
    [jobId, JSON.stringify(plannedTasks)],
  );
}

/** Returns the assembly task, followed by the range tasks in time order. */
export function listTasks(connection, jobId) {
  return connection.query(
    'SELECT * FROM tasks WHERE job_id = $1 ORDER BY priority DESC',
    [jobId],
  );
}

export function startAttempt(connection, message, leaseDurationMs) {
  return connection.queryOne(
    `UPDATE tasks
     SET state = 'running', attempt = attempt + 1, message_id = $2,
         lease_expires_at = now() + $3 * interval '1 ms'
     WHERE id = $1 AND state = 'pending' RETURNING *`,
    [message.taskId, message.id, leaseDurationMs],
  );
}

export async function isAttemptRunning(connection, {id, attempt}) {
  const rows = await connection.query(
    "SELECT FROM tasks WHERE id = $1 AND attempt = $2 AND state = 'running'",
    [id, attempt],
  );
  return rows.length > 0;
}

export async function renewLease(connection, taskId, {progress, durationMs}) {
  await connection.query(
    `UPDATE tasks SET progress = $2, lease_expires_at = now() + $3 * interval '1 ms'
     WHERE id = $1`,
    [taskId, progress, durationMs],
  );
}

export function listTasksWithExpiredLease(connection) {
  return connection.query(
    "SELECT * FROM tasks WHERE state = 'running' AND lease_expires_at < now()",
  );
}

export async function markPending(connection, taskId) {
  await connection.query(
    "UPDATE tasks SET state = 'pending', progress = 0 WHERE id = $1",
    [taskId],
  );
}

export async function markDone(connection, taskId) {
  await connection.query(
    "UPDATE tasks SET state = 'done', progress = 1 WHERE id = $1",
    [taskId],
  );
}

export async function deleteTasks(connection, jobId) {
  await connection.query('DELETE FROM tasks WHERE job_id = $1', [jobId]);
}
