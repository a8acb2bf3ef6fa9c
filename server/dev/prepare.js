/** Checks for ffmpeg, creates the database if it is absent, and migrates it. */
import './environment.js';
import {spawnSync} from 'node:child_process';
import {userInfo} from 'node:os';
import {migrateDatabase} from '../src/database/migrations.js';
import {createDatabase, runStatement} from './postgres.js';

// PostgreSQL's SQLSTATE codes.
const UNKNOWN_DATABASE = '3D000';
const UNKNOWN_ROLE = '28000';
const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND'];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function describeDatabaseError({code, message}) {
  const alternative =
    'set DATABASE_URL=postgres://user:password@host:5432/takeapart';
  if (UNREACHABLE_CODES.includes(code)) {
    return `PostgreSQL is unreachable (${code}). Start it, or ${alternative}.`;
  }
  if (code === UNKNOWN_ROLE) {
    const command = `sudo -u postgres createuser --createdb ${userInfo().username}`;
    return `PostgreSQL refused the login (${message}). Run "${command}", or ${alternative}.`;
  }
  return `The database could not be prepared (${message}). Correct that, or ${alternative}.`;
}

async function ensureDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

if (spawnSync('ffmpeg', ['-version']).status !== 0) {
  exitWithMessage(
    'ffmpeg is not on PATH. Run "brew install ffmpeg" or "sudo apt install ffmpeg".',
  );
}

try {
  await ensureDatabase(process.env.DATABASE_URL);
  await migrateDatabase(process.env.DATABASE_URL);
} catch (error) {
  exitWithMessage(describeDatabaseError(error));
}
