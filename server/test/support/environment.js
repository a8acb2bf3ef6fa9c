import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, sep} from 'node:path';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/postgres.js';
import {migrateDatabase} from '../../src/database/migrations.js';

// Time limits follow PostgreSQL's clock, so a test moves the timestamps instead.
const TIMESTAMP_COLUMNS = [
  ['uploads', 'created_at'],
  ['jobs', 'created_at'],
  ['tasks', 'lease_expires_at'],
  ['subscriptions', 'verified_at'],
  ['subscriptions', 'expires_at'],
];

async function advanceTime(databaseUrl, interval) {
  for (const [table, column] of TIMESTAMP_COLUMNS) {
    const sql = `UPDATE ${table} SET ${column} = ${column} - $1::interval`;
    await runStatement(databaseUrl, sql, [interval]);
  }
}

/** Creates a migrated database and an empty storage directory. */
export async function createEnvironment(serverUrl = getDatabaseUrl()) {
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `takeapart-test-${randomUUID()}`,
  );
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  // A leading dot and a space, because both break careless path handling.
  const storageDirectory = await mkdtemp(join(tmpdir(), '.takeapart test-'));

  return {
    variables: {DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory},
    /** @param {string} interval In PostgreSQL's syntax, such as `2 hours`. */
    advanceTime: interval => advanceTime(databaseUrl, interval),
    /** Lists everything below the storage directory's fixed top level. */
    async listFiles() {
      const paths = await readdir(storageDirectory, {recursive: true});
      return paths.filter(path => path.includes(sep));
    },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, {recursive: true, force: true, maxRetries: 3});
    },
  };
}
