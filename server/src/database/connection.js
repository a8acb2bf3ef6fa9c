import camelcaseKeys from 'camelcase-keys';
import pg from 'pg';
import {ApiError} from '../errors.js';

const CONNECTION_TIMEOUT_MS = 10000;
// Releases the row locks of a process that froze or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 20000;

// Counts, sizes and durations stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Runs SQL on the pool or inside a transaction.
 *
 * @typedef {object} Connection
 * @property {(sql: string, values?: any[]) => Promise<pg.QueryResult>} executeSql
 *   The interface that pg-boss expects.
 * @property {(sql: string, values?: any[]) => Promise<object[]>} query
 *   Resolves with rows whose keys are in camelCase.
 * @property {(sql: string, values?: any[]) => Promise<object | undefined>} queryOne
 */

/** @returns {Connection} */
function createConnection(executeSql) {
  async function query(sql, values) {
    const {rows} = await executeSql(sql, values);
    return camelcaseKeys(rows);
  }
  async function queryOne(sql, values) {
    const [row] = await query(sql, values);
    return row;
  }
  return {executeSql, query, queryOne};
}

async function runTransaction(client, callback) {
  await client.query('BEGIN');
  try {
    const result = await callback(
      createConnection((sql, values) => client.query(sql, values)),
    );
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  }
}

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection would end the process. The pool
  // repeats the errors of idle clients, which the client's listener has logged.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({reason: error.message}, 'Database connection lost'),
    ),
  );
  pool.on('error', () => {});

  async function runWithClient(callback) {
    const client = await pool.connect().catch(cause => {
      throw new ApiError('service_unavailable', 'The database is unreachable', {
        cause,
      });
    });
    try {
      return await callback(client);
    } finally {
      client.release();
    }
  }

  return {
    ...createConnection((sql, values) =>
      runWithClient(client => client.query(sql, values)),
    ),
    /** Commits if `callback(transaction)` resolves; otherwise rolls back. */
    transact: callback =>
      runWithClient(client => runTransaction(client, callback)),
    close: () => pool.end(),
  };
}
