import pino from 'pino';
import {connectDatabase} from './database/connection.js';
import {openStorage} from './storage.js';
import {openQueue} from './tasks/queue.js';

/** @typedef {Awaited<ReturnType<typeof openContext>>} Context */

/** Opens what the API and the worker both depend on. */
export async function openContext(config) {
  const logger = pino({level: config.logLevel});
  const storage = await openStorage(config.storageDirectory);
  const database = connectDatabase(config.databaseUrl, logger);
  const queue = await openQueue(database, logger);

  async function close() {
    await queue.close();
    await database.close();
  }

  return {config, logger, storage, database, queue, close};
}
