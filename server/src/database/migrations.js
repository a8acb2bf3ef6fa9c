import {join} from 'node:path';
import {runner} from 'node-pg-migrate';
import {installQueue} from '../tasks/queue.js';

/**
 * Brings the schema and the pg-boss queue up to date.
 *
 * @returns {Promise<string[]>} The names of the migrations that ran.
 */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
  await installQueue(databaseUrl);
  return migrations.map(migration => migration.name);
}
