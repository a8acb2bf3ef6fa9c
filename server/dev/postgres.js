import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Returns DATABASE_URL, or else the local `takeapart` database as the OS user.
 * Debian accepts that user without a password only on its Unix socket.
 */
export function getDatabaseUrl() {
  const user = encodeURIComponent(userInfo().username);
  const query = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${DEBIAN_SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL || `postgres://${user}@localhost/takeapart${query}`
  );
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runStatement(databaseUrl, sql, values) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function runDatabaseCommand(databaseUrl, buildSql) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return runStatement(maintenanceUrl, buildSql(identifier));
}

export function createDatabase(databaseUrl) {
  return runDatabaseCommand(databaseUrl, name => `CREATE DATABASE ${name}`);
}

export function dropDatabase(databaseUrl) {
  return runDatabaseCommand(
    databaseUrl,
    name => `DROP DATABASE ${name} WITH (FORCE)`,
  );
}
