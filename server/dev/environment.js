/** Importing this module fills in the settings that production requires. */
import {join} from 'node:path';
import {getDatabaseName, getDatabaseUrl} from './postgres.js';

process.env.DATABASE_URL = getDatabaseUrl();
// One directory per database, because the sweep removes files that have no row.
process.env.STORAGE_DIRECTORY ??= join(
  import.meta.dirname,
  '../storage',
  getDatabaseName(process.env.DATABASE_URL),
);
