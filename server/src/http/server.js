import {once} from 'node:events';
import {createServer} from 'node:http';
import {readConfig} from '../config.js';
import {openContext} from '../context.js';
import {waitForShutdownSignal} from '../lifecycle.js';
import {startSweeper} from '../sweeper.js';
import {createApp} from './app.js';

// Longer than the 60 s idle timeout of common proxies, which would otherwise
// reuse a connection at the moment that the server closes it.
const KEEP_ALIVE_TIMEOUT_MS = 65000;
// Uploads and downloads resume, so a slow one need not delay a restart.
const DRAIN_TIMEOUT_MS = 5000;

async function closeServer(server) {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/** @returns {Promise<{port: number, stop: () => Promise<void>}>} */
export async function startServer(app, port) {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, app);
  await once(server.listen(port), 'listening');
  return {port: server.address().port, stop: () => closeServer(server)};
}

/**
 * Serves the API until SIGINT or SIGTERM.
 *
 * @param {import('./app.js').AppOptions} appOptions
 */
export async function runApi(appOptions) {
  const context = await openContext(readConfig(process.env));
  const {config, logger} = context;
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(createApp(context, appOptions), config.port);
  // Also here, so that time limits hold while no worker is running.
  const sweeper = startSweeper(context);
  logger.info({port: server.port}, 'API is ready');

  logger.info({signal: await shutdownSignal}, 'API is stopping');
  await Promise.all([server.stop(), sweeper.stop()]);
  await context.close();
}
