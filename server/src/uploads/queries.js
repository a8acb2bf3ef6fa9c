import {UPLOAD_LIFETIME_MS} from '../retention.js';

export function insertUpload(connection, upload) {
  return connection.queryOne(
    `INSERT INTO uploads (install_id, client_address, size_bytes, part_size_bytes)
     VALUES ($1, $2, $3, $4) RETURNING *`,
    [
      upload.installId,
      upload.clientAddress,
      upload.sizeBytes,
      upload.partSizeBytes,
    ],
  );
}

export function findUpload(connection, {installId, uploadId}) {
  return connection.queryOne(
    `SELECT * FROM uploads
     WHERE id = $1 AND install_id = $2 AND created_at > now() - $3 * interval '1 ms'`,
    [uploadId, installId, UPLOAD_LIFETIME_MS],
  );
}

export async function lockUpload(transaction, uploadId) {
  await transaction.query('SELECT FROM uploads WHERE id = $1 FOR UPDATE', [
    uploadId,
  ]);
}

/**
 * An upload is open until a job is created from it.
 *
 * @returns {Promise<{install: number, address: number}>}
 */
export function countOpenUploads(connection, {installId, clientAddress}) {
  return connection.queryOne(
    `SELECT count(*) FILTER (WHERE install_id = $1) AS install,
            count(*) FILTER (WHERE client_address = $2) AS address
     FROM uploads
     WHERE (install_id = $1 OR client_address = $2)
       AND NOT EXISTS (SELECT FROM jobs WHERE upload_id = uploads.id)`,
    [installId, clientAddress],
  );
}

export async function listUploadIds(connection) {
  const rows = await connection.query('SELECT id FROM uploads');
  return rows.map(row => row.id);
}

export async function setDuration(connection, uploadId, durationMs) {
  await connection.query('UPDATE uploads SET duration_ms = $2 WHERE id = $1', [
    uploadId,
    durationMs,
  ]);
}

/** @returns {Promise<boolean>} Whether the upload was deleted. */
export async function deleteUploadWithoutJobs(connection, uploadId) {
  const rows = await connection.query(
    `DELETE FROM uploads
     WHERE id = $1
       AND NOT EXISTS (SELECT FROM jobs WHERE upload_id = $1 AND state <> 'failed')
     RETURNING id`,
    [uploadId],
  );
  return rows.length > 0;
}

/** Skips a locked upload, because a job is being created from it. */
export async function deleteExpiredUploads(connection) {
  await connection.query(
    `DELETE FROM uploads WHERE id IN (
       SELECT id FROM uploads
       WHERE created_at <= now() - $1 * interval '1 ms'
         AND NOT EXISTS (
           SELECT FROM jobs WHERE upload_id = uploads.id AND state IN ('queued', 'processing')
         )
       FOR UPDATE SKIP LOCKED
     )`,
    [UPLOAD_LIFETIME_MS],
  );
}

/** Does nothing if the upload was deleted meanwhile. */
export async function insertPart(connection, uploadId, partNumber) {
  await connection.query(
    `INSERT INTO upload_parts (upload_id, part_number)
     SELECT id, $2 FROM uploads WHERE id = $1 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [uploadId, partNumber],
  );
}

export async function listPartNumbers(connection, uploadId) {
  const rows = await connection.query(
    'SELECT part_number FROM upload_parts WHERE upload_id = $1 ORDER BY part_number',
    [uploadId],
  );
  return rows.map(row => row.partNumber);
}

export async function deleteParts(connection, uploadId) {
  await connection.query('DELETE FROM upload_parts WHERE upload_id = $1', [
    uploadId,
  ]);
}
